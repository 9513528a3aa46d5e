import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import type { AlertKind, Relative } from '../database/schema/index.js';
import {
    ApiException,
    RecordNotFoundException,
} from '../errors/api.exception.js';
import { RelativesRepository } from '../relatives/relatives.repository.js';
import { SmsRepository } from '../sms/sms.repository.js';
import { type SmsRequest, SmsService } from '../sms/sms.service.js';
import type { UserDto } from '../users/user.dto.js';
import { UsersService } from '../users/users.service.js';
import { buildAlertDto, needsResolutionSms } from './alert.mapper.js';
import { AlertsRepository } from './alerts.repository.js';

interface AlertRequest {
    userId: string;
    /** The time that the texts name. */
    eventAt: Date;
    relatives: Relative[];
}

/** Every `tx` here must hold the row locks of the users that it changes. */
@Injectable()
export class AlertsService {
    constructor(
        private readonly clock: Clock,
        private readonly alertsRepository: AlertsRepository,
        private readonly relativesRepository: RelativesRepository,
        private readonly smsRepository: SmsRepository,
        private readonly smsService: SmsService,
        private readonly usersService: UsersService,
    ) {}

    async openAlerts(
        tx: Transaction,
        kind: AlertKind,
        requests: AlertRequest[],
    ): Promise<void> {
        if (requests.length === 0) {
            return;
        }
        const openedAt = this.clock.now();
        const alerts = requests.map((request) => ({
            ...request,
            id: randomUUID(),
        }));
        await this.alertsRepository.insertMany(
            tx,
            alerts.map(({ id, userId }) => ({ id, userId, kind, openedAt })),
        );
        // An earlier "they are OK" text must not arrive after the new alert.
        await this.smsRepository.cancelByUserIds(
            tx,
            alerts.map((alert) => alert.userId),
            'alert_resolved',
        );
        await this.smsService.enqueueSms(
            tx,
            alerts.flatMap(({ id, eventAt, relatives }) =>
                relatives.map((relative) => ({
                    relative,
                    kind,
                    eventAt,
                    alertId: id,
                })),
            ),
        );
    }

    /** Cancels the unsent texts of a missed alert, but never of an emergency. */
    async resolveOpenAlert(
        tx: Transaction,
        userId: string,
        resolvedAt: Date,
    ): Promise<void> {
        await this.alertsRepository.resolveOpen(tx, userId, resolvedAt);
        await this.smsRepository.cancelByUserIds(tx, [userId], 'missed');
    }

    async sendResolutionSms(userId: string, alertId: string): Promise<UserDto> {
        await this.usersService.runWithLock(userId, async (tx) => {
            if (!(await this.alertsRepository.isOwnedBy(tx, alertId, userId))) {
                throw new RecordNotFoundException('Alert', alertId);
            }
            const requests = await this.buildResolutionRequests(
                tx,
                userId,
                alertId,
            );
            await this.smsService.enqueueSms(tx, requests);
        });
        return this.usersService.getUser(userId);
    }

    private async buildResolutionRequests(
        tx: Transaction,
        userId: string,
        alertId: string,
    ): Promise<SmsRequest[]> {
        const latestAlert = await this.alertsRepository.findLatest(tx, userId);
        const relatives = await this.relativesRepository.findByUserId(
            tx,
            userId,
        );
        const alert =
            latestAlert &&
            buildAlertDto(latestAlert, relatives, this.clock.now());
        if (
            alert?.id !== alertId ||
            !alert.resolvedAt ||
            !alert.canSendResolutionSms
        ) {
            throw new ApiException(
                'RESOLUTION_SMS_UNAVAILABLE',
                `Alert ${alertId} must be the latest, be resolved in the last 24 hours, and have a sent text that was not yet followed up`,
            );
        }
        const eventAt = alert.resolvedAt;
        const relativeIds = alert.recipients
            .filter(needsResolutionSms)
            .map((recipient) => recipient.relativeId);
        return relatives
            .filter((relative) => relativeIds.includes(relative.id))
            .map((relative) => ({
                relative,
                kind: 'alert_resolved',
                eventAt,
                alertId,
            }));
    }
}
