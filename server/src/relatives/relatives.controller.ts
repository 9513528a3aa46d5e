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
    CreateRelativeDto,
    RelativeDto,
    UpdateRelativeDto,
} from './relative.dto.js';
import { RelativesService } from './relatives.service.js';

@Controller('relatives')
export class RelativesController {
    constructor(private readonly relativesService: RelativesService) {}

    @Get()
    @ApiOkResponse({ type: [RelativeDto], description: 'Oldest first.' })
    listRelatives(@CurrentUserId() userId: string): Promise<RelativeDto[]> {
        return this.relativesService.listRelatives(userId);
    }

    @Post()
    @UseGuards(RateLimitGuard)
    @ApiCreatedResponse({ type: RelativeDto })
    createRelative(
        @CurrentUserId() userId: string,
        @Body() dto: CreateRelativeDto,
    ): Promise<RelativeDto> {
        return this.relativesService.createRelative(userId, dto);
    }

    @Patch(':id')
    @UseGuards(RateLimitGuard)
    @ApiOkResponse({ type: RelativeDto })
    updateRelative(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
        @Body() dto: UpdateRelativeDto,
    ): Promise<RelativeDto> {
        return this.relativesService.updateRelative(userId, id, dto);
    }

    @Delete(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @ApiNoContentResponse()
    deleteRelative(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<void> {
        return this.relativesService.deleteRelative(userId, id);
    }

    @Post(':id/resend-intro')
    @UseGuards(RateLimitGuard)
    @ApiCreatedResponse({ type: RelativeDto })
    resendIntro(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<RelativeDto> {
        return this.relativesService.resendIntro(userId, id);
    }
}
