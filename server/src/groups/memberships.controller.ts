import {
    Body,
    Controller,
    Delete,
    HttpCode,
    HttpStatus,
    Param,
    ParseUUIDPipe,
    Patch,
    Post,
    UseGuards,
} from '@nestjs/common';
import {
    ApiCreatedResponse,
    ApiNoContentResponse,
    ApiOkResponse,
} from '@nestjs/swagger';
import { RateLimitGuard } from '../auth/rate-limit.guard.js';
import { CurrentUserId } from '../auth/session.js';
import {
    CreateMembershipDto,
    MembershipDto,
    UpdateMembershipDto,
} from './membership.dto.js';
import { MembershipsService } from './memberships.service.js';

@Controller('memberships')
export class MembershipsController {
    constructor(private readonly membershipsService: MembershipsService) {}

    @Post()
    @UseGuards(RateLimitGuard)
    @ApiCreatedResponse({ type: MembershipDto })
    createMembership(
        @CurrentUserId() userId: string,
        @Body() dto: CreateMembershipDto,
    ): Promise<MembershipDto> {
        return this.membershipsService.joinGroup(userId, dto);
    }

    @Patch(':id')
    @ApiOkResponse({ type: MembershipDto })
    updateMembership(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
        @Body() dto: UpdateMembershipDto,
    ): Promise<MembershipDto> {
        return this.membershipsService.setDisplayName(
            userId,
            id,
            dto.displayName,
        );
    }

    @Delete(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse({
        description:
            'The member has left, or the owner has removed the member.',
    })
    deleteMembership(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<void> {
        return this.membershipsService.deleteMembership(userId, id);
    }
}
