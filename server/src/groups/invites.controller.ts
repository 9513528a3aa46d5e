import { Body, Controller, Get, Param, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { RateLimitGuard } from '../auth/rate-limit.guard.js';
import { CurrentUserId } from '../auth/session.js';
import { MAX_GROUP_MEMBER_COUNT } from '../input-rules/limits.js';
import {
    CreateInviteDto,
    InviteCodeDto,
    InviteDto,
    InvitePreviewDto,
} from './invite.dto.js';
import { InvitesService } from './invites.service.js';

@Controller('invites')
@UseGuards(RateLimitGuard)
export class InvitesController {
    constructor(private readonly invitesService: InvitesService) {}

    // An owner needs one code per member.
    @Post()
    @Throttle({ default: { limit: MAX_GROUP_MEMBER_COUNT } })
    @ApiCreatedResponse({ type: InviteDto })
    createInvite(
        @CurrentUserId() userId: string,
        @Body() dto: CreateInviteDto,
    ): Promise<InviteDto> {
        return this.invitesService.createInvite(userId, dto.groupId);
    }

    @Get(':code')
    @ApiOkResponse({ type: InvitePreviewDto })
    getInvite(
        @CurrentUserId() userId: string,
        @Param() { code }: InviteCodeDto,
    ): Promise<InvitePreviewDto> {
        return this.invitesService.previewInvite(userId, code);
    }
}
