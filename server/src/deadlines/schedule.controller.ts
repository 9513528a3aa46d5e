import { Body, Controller, Delete, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession, type Session } from '../auth/session.js';
import { UserDto } from '../users/user.dto.js';
import { PauseScheduleDto, SleepHoursDto } from './schedule.dto.js';
import { ScheduleService } from './schedule.service.js';

@Controller('me')
export class ScheduleController {
    constructor(private readonly scheduleService: ScheduleService) {}

    @Put('sleep-hours')
    @ApiOkResponse({ type: UserDto })
    setSleepHours(
        @CurrentSession() session: Session,
        @Body() dto: SleepHoursDto,
    ): Promise<UserDto> {
        return this.scheduleService.setSleepHours(session, dto);
    }

    @Delete('sleep-hours')
    @ApiOkResponse({ type: UserDto })
    deleteSleepHours(@CurrentSession() session: Session): Promise<UserDto> {
        return this.scheduleService.deleteSleepHours(session);
    }

    @Put('pause')
    @ApiOkResponse({ type: UserDto })
    pauseSchedule(
        @CurrentSession() session: Session,
        @Body() dto: PauseScheduleDto,
    ): Promise<UserDto> {
        return this.scheduleService.pauseSchedule(session, dto);
    }
}
