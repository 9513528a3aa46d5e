import {
    Body,
    Controller,
    Delete,
    Get,
    HttpCode,
    HttpStatus,
    Param,
    ParseUUIDPipe,
    Patch,
    Post,
} from '@nestjs/common';
import {
    ApiCreatedResponse,
    ApiNoContentResponse,
    ApiOkResponse,
} from '@nestjs/swagger';
import { CurrentUserId } from '../auth/session.js';
import {
    CreateGroupDto,
    GroupDetailDto,
    GroupDto,
    UpdateGroupDto,
} from './group.dto.js';
import { GroupsService } from './groups.service.js';

@Controller('groups')
export class GroupsController {
    constructor(private readonly groupsService: GroupsService) {}

    @Get()
    @ApiOkResponse({ type: [GroupDto], description: 'Owned groups first.' })
    listGroups(@CurrentUserId() userId: string): Promise<GroupDto[]> {
        return this.groupsService.listGroups(userId);
    }

    @Post()
    @ApiCreatedResponse({ type: GroupDetailDto })
    createGroup(
        @CurrentUserId() userId: string,
        @Body() dto: CreateGroupDto,
    ): Promise<GroupDetailDto> {
        return this.groupsService.createGroup(userId, dto.name);
    }

    @Get(':id')
    @ApiOkResponse({ type: GroupDetailDto })
    getGroup(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<GroupDetailDto> {
        return this.groupsService.getGroup(userId, id);
    }

    @Patch(':id')
    @ApiOkResponse({ type: GroupDetailDto })
    updateGroup(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
        @Body() dto: UpdateGroupDto,
    ): Promise<GroupDetailDto> {
        return this.groupsService.renameGroup(userId, id, dto.name);
    }

    @Delete(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse()
    deleteGroup(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<void> {
        return this.groupsService.deleteGroup(userId, id);
    }
}
