import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../common/time.js';
import type { Transaction } from '../database/database.js';
import type { Alert, Relative } from '../database/schema/index.js';
import { buildStoppedTimer } from '../deadlines/timer-state.js';
import { ApiException } from '../errors/api.exception.js';
import { RelativesRepository } from '../relatives/relatives.repository.js';
import { ALERT_DELIVERY_WINDOW_MS } from '../sms/delivery-policy.js';
import { SmsRepository } from '../sms/sms.repository.js';
import { SmsService } from '../sms/sms.service.js';
import type { UserDto } from '../users/user.dto.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';

/** A repeated request within this time belongs to the same emergency. */
const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

// Bounds abuse. Real use reaches it only after 20 texts to each of 3 relatives.
const MAX_DAILY_SMS_COUNT = 60;

@Injectable()
export class EmergencyService {
    constructor(
        private readonly clock: Clock,
        private readonly alertsRepository: AlertsRepository,
        private readonly relativesRepository: RelativesRepository,
        private readonly smsRepository: SmsRepository,
        private readonly usersRepository: UsersRepository,
        private readonly alertsService: AlertsService,
        private readonly smsService: SmsService,
        private readonly usersService: UsersService,
    ) {}

    async openEmergency(userId: string): Promise<UserDto> {
        await this.usersService.runWithLock(userId, async (tx) => {
            const relatives = await this.relativesRepository.findByUserId(
                tx,
                userId,
            );
            if (relatives.length === 0) {
                throw new ApiException(
                    'NO_RELATIVES',
                    'The user has no relatives to text',
                );
            }
            const repeatedAlert = await this.findOpenEmergency(
                tx,
                userId,
                REPEAT_WINDOW_MS,
            );
            if (repeatedAlert) {
                await this.smsService.restartFailedSms(tx, repeatedAlert.id);
                return;
            }
            if (await this.hasReachedDailyLimit(tx, userId)) {
                throw new ApiException(
                    'RATE_LIMITED',
                    `A user can send at most ${MAX_DAILY_SMS_COUNT} emergency texts in 24 hours`,
                );
            }
            const now = this.clock.now();
            await this.alertsService.resolveOpenAlert(tx, userId, now);
            await this.alertsService.openAlerts(tx, 'emergency', [
                { userId, eventAt: now, relatives },
            ]);
            await this.usersRepository.update(
                tx,
                userId,
                buildStoppedTimer('alerted'),
            );
        });
        return this.usersService.getUser(userId);
    }

    /**
     * Sends an open emergency to a number that was added or corrected after it
     * opened. A missed alert is not forwarded: the edit shows that the user is
     * responsive, so its text would be a false alarm.
     */
    async forwardOpenEmergency(
        tx: Transaction,
        relative: Relative,
    ): Promise<void> {
        const alert = await this.findOpenEmergency(
            tx,
            relative.userId,
            ALERT_DELIVERY_WINDOW_MS,
        );
        if (alert && !(await this.hasReachedDailyLimit(tx, relative.userId))) {
            await this.smsService.enqueueSms(tx, [
                {
                    relative,
                    kind: 'emergency',
                    eventAt: alert.openedAt,
                    alertId: alert.id,
                },
            ]);
        }
    }

    async findOpenEmergency(
        tx: Transaction,
        userId: string,
        maxAgeMs: number = Infinity,
    ): Promise<Alert | undefined> {
        const alert = await this.alertsRepository.findLatest(tx, userId);
        const isMatch =
            alert?.kind === 'emergency' &&
            alert.resolvedAt === null &&
            this.clock.now().getTime() - alert.openedAt.getTime() < maxAgeMs;
        return isMatch ? alert : undefined;
    }

    private async hasReachedDailyLimit(
        tx: Transaction,
        userId: string,
    ): Promise<boolean> {
        const windowStart = addMilliseconds(this.clock.now(), -DAY_MS);
        const logs = await this.smsRepository.findByUserId(tx, userId);
        const countedLogs = logs.filter(
            (log) =>
                log.kind === 'emergency' &&
                log.status !== 'failed' &&
                log.createdAt > windowStart,
        );
        return countedLogs.length >= MAX_DAILY_SMS_COUNT;
    }
}
