import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds } from '../common/time.js';
import type { Transaction } from '../database/database.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import type { Relative, SmsKind } from '../database/schema/index.js';
import { JobQueue } from '../jobs/job-queue.js';
import { ALERT_DELIVERY_WINDOW_MS } from './delivery-policy.js';
import { type QueuedSms, SmsRepository } from './sms.repository.js';

const RECOVERY_BATCH_SIZE = 1000;

const PRIORITY_BY_KIND: Record<SmsKind, number> = {
    emergency: 3,
    missed: 2,
    alert_resolved: 1,
    intro: 0,
};

export interface SmsRequest {
    relative: Relative;
    kind: SmsKind;
    /** The time that the text names. */
    eventAt: Date;
    alertId: string | null;
}

@Injectable()
export class SmsService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly jobQueue: JobQueue,
        private readonly smsRepository: SmsRepository,
    ) {}

    /** Writes a log row and a job per text. Both commit with `tx`. */
    async enqueueSms(tx: Transaction, requests: SmsRequest[]): Promise<void> {
        if (requests.length === 0) {
            return;
        }
        const createdAt = this.clock.now();
        const logs = await this.smsRepository.insertMany(
            tx,
            requests.map(({ relative, ...request }) => ({
                ...request,
                userId: relative.userId,
                relativeId: relative.id,
                phoneVersion: relative.phoneVersion,
                createdAt,
            })),
        );
        await this.enqueueAttempts(tx, logs);
    }

    /** Enqueues the next attempt of each log, unless that attempt has a live job. */
    async enqueueAttempts(
        tx: Transaction,
        logs: QueuedSms[],
        delaySeconds = 0,
    ): Promise<void> {
        await this.jobQueue.enqueueJobs(
            tx,
            'sms',
            logs.map(({ id, attempts, kind }) => ({
                data: { smsLogId: id, attempts },
                singletonKey: `${id}:${attempts}`,
                priority: PRIORITY_BY_KIND[kind],
                startAfter: delaySeconds,
            })),
        );
    }

    async restartFailedSms(tx: Transaction, alertId: string): Promise<void> {
        const logs = await this.smsRepository.resetFailed(tx, alertId);
        await this.enqueueAttempts(tx, logs);
    }

    /**
     * Requeues the alert texts that a gateway outage failed, then gives a job
     * to every queued text that lacks one.
     */
    async recoverUnsentSms(): Promise<void> {
        const logs = await this.transactionRunner.runTransaction(async (tx) => {
            await this.smsRepository.requeueGatewayFailures(
                tx,
                this.getDeliveryWindowStart(),
            );
            return this.smsRepository.findQueued(tx);
        });
        while (logs.length > 0) {
            const batch = logs.splice(0, RECOVERY_BATCH_SIZE);
            await this.transactionRunner.runTransaction((tx) =>
                this.enqueueAttempts(tx, batch),
            );
        }
    }

    /** Counts the texts of open alerts that have waited over `maxDelayMs`. */
    countDelayedAlertSms(maxDelayMs: number): Promise<number> {
        const createdBefore = addMilliseconds(this.clock.now(), -maxDelayMs);
        return this.transactionRunner.runTransaction((tx) =>
            this.smsRepository.countAwaitingGateway(
                tx,
                this.getDeliveryWindowStart(),
                createdBefore,
            ),
        );
    }

    private getDeliveryWindowStart(): Date {
        return addMilliseconds(this.clock.now(), -ALERT_DELIVERY_WINDOW_MS);
    }
}
