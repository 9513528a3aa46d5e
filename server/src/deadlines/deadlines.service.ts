import { Injectable } from '@nestjs/common';
import { AlertsService } from '../alerts/alerts.service.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import { PushService } from '../push/push.service.js';
import { RelativesRepository } from '../relatives/relatives.repository.js';
import { DeadlinesRepository } from './deadlines.repository.js';
import { buildDeviceNotification } from './notification.js';
import { advanceTimer } from './timer-state.js';

const BATCH_SIZE = 100;

@Injectable()
export class DeadlinesService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly deadlinesRepository: DeadlinesRepository,
        private readonly relativesRepository: RelativesRepository,
        private readonly alertsService: AlertsService,
        private readonly pushService: PushService,
    ) {}

    /** Advances every due user. Any number of instances can run this at once. */
    async processDueUsers(): Promise<void> {
        let userCount: number;
        do {
            userCount = await this.transactionRunner.runTransaction((tx) =>
                this.processBatch(tx),
            );
        } while (userCount === BATCH_SIZE);
    }

    /** Returns how long the oldest due event has waited, or null if none is due. */
    async getBacklogAgeMs(): Promise<number | null> {
        const now = this.clock.now();
        const eventAt = await this.deadlinesRepository.findEarliestEventTime();
        return eventAt && eventAt <= now
            ? now.getTime() - eventAt.getTime()
            : null;
    }

    /** Statuses, alerts, SMS logs and jobs commit together in `tx`. */
    private async processBatch(tx: Transaction): Promise<number> {
        const now = this.clock.now();
        const users = await this.deadlinesRepository.claimDueUsers(
            tx,
            now,
            BATCH_SIZE,
        );
        if (users.length === 0) {
            return 0;
        }
        const transitions = users.map((user) => ({
            user,
            ...advanceTimer(user, now),
        }));
        await this.deadlinesRepository.updateTimers(tx, transitions);

        const relatives = await this.relativesRepository.findByUserIds(
            tx,
            users.map((user) => user.id),
        );
        const relativesByUserId = Map.groupBy(
            relatives,
            (relative) => relative.userId,
        );

        const missedAlerts = transitions
            .filter(
                ({ user, state }) =>
                    user.status !== 'alerted' && state.status === 'alerted',
            )
            .map(({ user }) => ({
                userId: user.id,
                eventAt: user.lastCheckInAt ?? user.cycleStartedAt,
                relatives: relativesByUserId.get(user.id) ?? [],
            }));
        await this.alertsService.openAlerts(tx, 'missed', missedAlerts);

        const pushes = transitions.flatMap(({ user, dueNotification }) =>
            dueNotification
                ? {
                      userId: user.id,
                      cycleStartedAt: user.cycleStartedAt,
                      notification: buildDeviceNotification(
                          dueNotification,
                          user.cycleStartedAt,
                          relativesByUserId.has(user.id),
                      ),
                  }
                : [],
        );
        await this.pushService.enqueuePushes(tx, pushes);

        return users.length;
    }
}
