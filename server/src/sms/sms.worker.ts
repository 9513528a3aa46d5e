import {
    Injectable,
    Logger,
    type OnApplicationBootstrap,
} from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds } from '../common/time.js';
import { Settings } from '../config/settings.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import type { SmsLog } from '../database/schema/index.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { JobPayloads } from '../jobs/queues.js';
import { requireProfile } from '../users/profile.js';
import {
    ALERT_DELIVERY_WINDOW_MS,
    MAX_ATTEMPT_COUNT,
} from './delivery-policy.js';
import {
    type SmsDelivery,
    SmsDeliveryRepository,
} from './sms-delivery.repository.js';
import { buildSmsText } from './sms-text.js';
import { SmsService } from './sms.service.js';
import {
    MAX_SMTP_CONNECTION_COUNT,
    type SendFailure,
    SmtpClient,
} from './smtp.client.js';

// Each job in flight has its own SMTP connection, so no text waits between its
// status check and its send. A send that hangs delays one worker only.
const BATCH_SIZE = 5;
const WORKER_COUNT = MAX_SMTP_CONNECTION_COUNT / BATCH_SIZE;

const EVERY_FIVE_MINUTES = '*/5 * * * *';

/**
 * An intro says "Nothing is wrong", so it stays queued during an emergency.
 * `SmsService.recoverUnsentSms` enqueues it again. A relative who is added
 * after the delivery window gets no emergency text, so that intro is sent.
 */
function isDeferred({ log, emergencyOpenedAt }: SmsDelivery): boolean {
    return (
        log.kind === 'intro' &&
        emergencyOpenedAt !== null &&
        log.createdAt <
            addMilliseconds(emergencyOpenedAt, ALERT_DELIVERY_WINDOW_MS)
    );
}

@Injectable()
export class SmsWorker implements OnApplicationBootstrap {
    private readonly logger = new Logger(SmsWorker.name);

    constructor(
        private readonly settings: Settings,
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly jobQueue: JobQueue,
        private readonly deliveryRepository: SmsDeliveryRepository,
        private readonly smsService: SmsService,
        private readonly smtpClient: SmtpClient,
    ) {}

    async onApplicationBootstrap(): Promise<void> {
        await this.jobQueue.startWorkers(
            'sms',
            { batchSize: BATCH_SIZE, localConcurrency: WORKER_COUNT },
            (payload) => this.attemptDelivery(payload),
        );
        await this.jobQueue.scheduleTask(
            'sms-recovery',
            EVERY_FIVE_MINUTES,
            () => this.smsService.recoverUnsentSms(),
        );
    }

    private async attemptDelivery({
        smsLogId,
        attempts,
    }: JobPayloads['sms']): Promise<void> {
        const delivery = await this.deliveryRepository.findDelivery(smsLogId);
        const isPending =
            delivery?.log.status === 'queued' &&
            delivery.log.attempts === attempts;
        if (!isPending || isDeferred(delivery)) {
            return;
        }

        const { log, sender, recipientPhone } = delivery;
        const failure = await this.smtpClient.sendSms({
            id: log.id,
            phone: recipientPhone,
            text: buildSmsText(
                log.kind,
                sender.locale,
                requireProfile(sender),
                log.eventAt,
            ),
        });
        if (failure) {
            await this.recordFailure(log, failure);
        } else {
            await this.recordSuccess(log);
        }
    }

    private async recordSuccess(log: SmsLog): Promise<void> {
        const sentAt = this.clock.now();
        if (log.kind === 'intro') {
            await this.deliveryRepository.markIntroSent(log, sentAt);
        }
        await this.deliveryRepository.markSent(log, sentAt);
        this.logger.log({ smsLogId: log.id, kind: log.kind }, 'SMS sent');
    }

    private async recordFailure(
        log: SmsLog,
        { error, isRejected }: SendFailure,
    ): Promise<void> {
        const attempts = log.attempts + 1;
        const status = attempts < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
        const retryDelaySeconds =
            this.settings.SMS_RETRY_DELAY_SECONDS * 2 ** log.attempts;
        await this.transactionRunner.runTransaction(async (tx) => {
            const updatedLog = await this.deliveryRepository.updateQueued(
                tx,
                log.id,
                { status, attempts, isRejected },
            );
            if (updatedLog?.status === 'queued') {
                await this.smsService.enqueueAttempts(
                    tx,
                    [updatedLog],
                    retryDelaySeconds,
                );
            }
        });

        const { code, command, responseCode } = error;
        this.logger.warn(
            {
                smsLogId: log.id,
                kind: log.kind,
                status,
                attempts,
                code,
                command,
                responseCode,
            },
            'SMS attempt failed',
        );
    }
}
