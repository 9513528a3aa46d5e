import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AlertsService } from '../alerts/alerts.service.js';
import type { Session } from '../auth/session.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import type { User } from '../database/schema/index.js';
import { buildRunningTimer } from '../deadlines/timer-state.js';
import { RecordNotFoundException } from '../errors/api.exception.js';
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
        { id = randomUUID(), deviceId, source }: CreateCheckInDto,
    ): Promise<void> {
        const now = this.clock.now();
        const checkIn = { id, userId: user.id, deviceId, source, at: now };
        const isNew = await this.checkInsRepository.insertIfNew(tx, checkIn);
        if (!isNew) {
            return;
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
}
