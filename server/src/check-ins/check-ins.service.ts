import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AlertsService } from '../alerts/alerts.service.js';
import { EmergencyService } from '../alerts/emergency.service.js';
import type { Session } from '../auth/session.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import type { User } from '../database/schema/index.js';
import { buildRunningTimer, hasCycle } from '../deadlines/timer-state.js';
import {
    ApiException,
    RecordNotFoundException,
} from '../errors/api.exception.js';
import type { UserDto } from '../users/user.dto.js';
import { UsersService } from '../users/users.service.js';
import type { CreateCheckInDto } from './check-in.dto.js';
import { CheckInsRepository } from './check-ins.repository.js';

@Injectable()
export class CheckInsService {
    constructor(
        private readonly clock: Clock,
        private readonly checkInsRepository: CheckInsRepository,
        private readonly usersService: UsersService,
        private readonly alertsService: AlertsService,
        private readonly emergencyService: EmergencyService,
    ) {}

    async createCheckIn(
        { userId, deviceId }: Session,
        dto: CreateCheckInDto,
    ): Promise<UserDto> {
        if (dto.deviceId.toLowerCase() !== deviceId) {
            throw new RecordNotFoundException('Device', dto.deviceId);
        }
        await this.usersService.runWithLock(userId, (tx, user) =>
            this.recordCheckIn(tx, user, dto),
        );
        return this.usersService.getUser(userId);
    }

    /** Starts a new cycle and resolves an open alert. `tx` must hold the user's lock. */
    async recordCheckIn(
        tx: Transaction,
        user: User,
        { id = randomUUID(), deviceId, source, tappedAt }: CreateCheckInDto,
    ): Promise<void> {
        const now = this.clock.now();
        const checkIn = { id, userId: user.id, deviceId, source, at: now };
        const isNew = await this.checkInsRepository.insertIfNew(tx, checkIn);
        if (!isNew) {
            return;
        }
        if (tappedAt) {
            await this.assertNotSuperseded(tx, user, new Date(tappedAt));
        }
        await this.checkInsRepository.updateUser(
            tx,
            checkIn,
            buildRunningTimer(user, now),
        );
        if (user.status === 'alerted') {
            await this.alertsService.resolveOpenAlert(tx, user.id, now);
        }
    }

    /** A delayed tap must not end a pause or an emergency that began after it. */
    private async assertNotSuperseded(
        tx: Transaction,
        user: User,
        tappedAt: Date,
    ): Promise<void> {
        const stoppedAt = await this.findTimerStopTime(tx, user);
        if (stoppedAt && tappedAt < stoppedAt) {
            throw new ApiException(
                'CHECK_IN_SUPERSEDED',
                `tappedAt ${tappedAt.toISOString()} is before the pause or emergency that began at ${stoppedAt.toISOString()}`,
            );
        }
    }

    private async findTimerStopTime(
        tx: Transaction,
        user: User,
    ): Promise<Date | null> {
        if (user.status === 'paused') {
            // A pause begins with a check-in.
            return user.lastCheckInAt;
        }
        if (hasCycle(user)) {
            return null;
        }
        const emergency = await this.emergencyService.findOpenEmergency(
            tx,
            user.id,
        );
        return emergency?.openedAt ?? null;
    }
}
