import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { Session } from '../auth/session.js';
import { CheckInsService } from '../check-ins/check-ins.service.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { ApiException } from '../errors/api.exception.js';
import {
    isSleepDurationValid,
    MAX_SLEEP_HOURS,
    MIN_SLEEP_HOURS,
} from '../input-rules/sleep-window.js';
import type { UserDto } from '../users/user.dto.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { PauseScheduleDto } from './schedule.dto.js';
import type { SleepHours } from './sleep-hours.js';
import { buildPausedTimer, getResumeTime, hasCycle } from './timer-state.js';

const MAX_PAUSE_DAYS = 30;

function assertValidResumeTime(resumeAt: Date, now: Date): void {
    if (
        resumeAt <= now ||
        resumeAt > addMilliseconds(now, MAX_PAUSE_DAYS * DAY_MS)
    ) {
        throw new ApiException(
            'VALIDATION_FAILED',
            `resumeAt must be in the next ${MAX_PAUSE_DAYS} days, received ${resumeAt.toISOString()}`,
            { field: 'resumeAt' },
        );
    }
}

@Injectable()
export class ScheduleService {
    constructor(
        private readonly clock: Clock,
        private readonly usersRepository: UsersRepository,
        private readonly usersService: UsersService,
        private readonly checkInsService: CheckInsService,
    ) {}

    setSleepHours(
        session: Session,
        { startTime, endTime, timeZone }: SleepHours,
    ): Promise<UserDto> {
        if (!isSleepDurationValid(startTime, endTime)) {
            throw new ApiException(
                'VALIDATION_FAILED',
                `endTime must be ${MIN_SLEEP_HOURS} to ${MAX_SLEEP_HOURS} hours after startTime, received ${startTime} to ${endTime}`,
                { field: 'endTime' },
            );
        }
        return this.replaceSleepHours(session, {
            startTime,
            endTime,
            timeZone,
        });
    }

    deleteSleepHours(session: Session): Promise<UserDto> {
        return this.replaceSleepHours(session, null);
    }

    async pauseSchedule(
        { userId, deviceId }: Session,
        dto: PauseScheduleDto,
    ): Promise<UserDto> {
        const resumeAt = dto.resumeAt === null ? null : new Date(dto.resumeAt);
        if (resumeAt) {
            assertValidResumeTime(resumeAt, this.clock.now());
        }
        await this.usersService.runWithLock(userId, async (tx, user) => {
            await this.checkInsService.recordCheckIn(tx, user, {
                deviceId,
                source: 'settings',
            });
            await this.usersRepository.update(
                tx,
                userId,
                buildPausedTimer(user, resumeAt),
            );
        });
        return this.usersService.getUser(userId);
    }

    private async replaceSleepHours(
        { userId, deviceId }: Session,
        sleepHours: SleepHours | null,
    ): Promise<UserDto> {
        await this.usersService.runWithLock(userId, async (tx, user) => {
            if (isDeepStrictEqual(user.sleepHours, sleepHours)) {
                return;
            }
            await this.usersRepository.update(tx, userId, { sleepHours });

            const updatedUser = { ...user, sleepHours };
            if (user.status === 'paused') {
                await this.usersRepository.update(
                    tx,
                    userId,
                    buildPausedTimer(updatedUser, getResumeTime(user)),
                );
            } else if (hasCycle(user)) {
                await this.checkInsService.recordCheckIn(tx, updatedUser, {
                    deviceId,
                    source: 'settings',
                });
            }
        });
        return this.usersService.getUser(userId);
    }
}
