import { PgBoss, type Queue } from 'pg-boss';
import type { NotificationKind } from '../deadlines/notification.js';

/** Payloads hold ids only: never a name, a phone number or a token. */
export interface JobPayloads {
    sms: { smsLogId: string; attempts: number };
    push: {
        deviceId: string;
        notificationId: string;
        kind: NotificationKind;
        cycleStartedAtMs: number;
    };
    'sms-recovery': object;
    retention: object;
}

export type QueueName = keyof JobPayloads;

const DELETE_AFTER_SECONDS = 3600;

const QUEUES: Record<QueueName, Omit<Queue, 'name'>> = {
    // A job is one delivery attempt. These retries repeat an attempt that a
    // crash or a database error interrupted; SmsService enqueues the next one.
    sms: {
        policy: 'exclusive',
        notify: true,
        heartbeatSeconds: 10,
        // Longer than the timeouts of an attempt's queries and send together.
        expireInSeconds: 300,
        retryLimit: 10,
        retryDelay: 1,
    },
    push: {
        notify: true,
        expireInSeconds: 60,
        retryLimit: 6,
        retryDelay: 2,
        retryBackoff: true,
    },
    'sms-recovery': { policy: 'short', expireInSeconds: 120 },
    retention: { policy: 'short' },
};

/** Installs or upgrades the pg-boss schema, and applies the queue options. */
export async function migrateQueues(databaseUrl: string): Promise<void> {
    const boss = new PgBoss({
        connectionString: databaseUrl,
        max: 2,
        supervise: false,
        schedule: false,
        registerInstance: false,
    });
    await boss.start();
    try {
        for (const [
            name,
            { policy = 'standard', ...options },
        ] of Object.entries(QUEUES)) {
            await boss.createQueue(name, { policy });
            await boss.updateQueue(name, {
                deleteAfterSeconds: DELETE_AFTER_SECONDS,
                ...options,
            });
        }
    } finally {
        await boss.stop();
    }
}
