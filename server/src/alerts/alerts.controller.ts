import {
    Controller,
    Param,
    ParseUUIDPipe,
    Post,
    UseGuards,
} from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { RateLimitGuard } from '../auth/rate-limit.guard.js';
import { CurrentUserId } from '../auth/session.js';
import { UserDto } from '../users/user.dto.js';
import { AlertsService } from './alerts.service.js';
import { EmergencyService } from './emergency.service.js';

@Controller('alerts')
@UseGuards(RateLimitGuard)
export class AlertsController {
    constructor(
        private readonly alertsService: AlertsService,
        private readonly emergencyService: EmergencyService,
    ) {}

    @Post()
    @ApiCreatedResponse({ type: UserDto })
    createEmergencyAlert(@CurrentUserId() userId: string): Promise<UserDto> {
        return this.emergencyService.openEmergency(userId);
    }

    @Post(':id/resolution-sms')
    @ApiCreatedResponse({ type: UserDto })
    sendResolutionSms(
        @CurrentUserId() userId: string,
        @Param('id', ParseUUIDPipe) id: string,
    ): Promise<UserDto> {
        return this.alertsService.sendResolutionSms(userId, id);
    }
}
