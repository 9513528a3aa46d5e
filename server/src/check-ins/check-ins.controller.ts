import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { CurrentSession, type Session } from '../auth/session.js';
import { UserDto } from '../users/user.dto.js';
import { CreateCheckInDto } from './check-in.dto.js';
import { CheckInsService } from './check-ins.service.js';

@Controller('checkins')
export class CheckInsController {
    constructor(private readonly checkInsService: CheckInsService) {}

    // Not rate-limited: a refused check-in would become a false alarm.
    @Post()
    @ApiCreatedResponse({ type: UserDto })
    createCheckIn(
        @CurrentSession() session: Session,
        @Body() dto: CreateCheckInDto,
    ): Promise<UserDto> {
        return this.checkInsService.createCheckIn(session, dto);
    }
}
