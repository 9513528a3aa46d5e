import { Client } from 'pg';
import { PgBoss } from 'pg-boss';
import { onTestFinished } from 'vitest';
import type { ReceivedSms } from '../../dev/loopback/smtp-gateway.js';
import type { QueueName } from '../../src/jobs/queues.js';
import type { TestEnvironment } from './test-environment.js';

interface SmtpBlock {
    blockedMessages: ReceivedSms[];
    unblock: () => void;
}

/** Makes the gateway hang on each matching text until `unblock` accepts it. */
export function blockSmtp(
    environment: TestEnvironment,
    isMatch: (message: ReceivedSms) => boolean = () => true,
): SmtpBlock {
    const blockedMessages: ReceivedSms[] = [];
    const { promise, resolve } = Promise.withResolvers<void>();
    environment.smtpGateway.beforeAccept = async (message): Promise<void> => {
        if (isMatch(message)) {
            blockedMessages.push(message);
            await promise;
        }
    };
    onTestFinished(() => resolve());
    return { blockedMessages, unblock: resolve };
}

/** Runs `operation` while no worker can take a job from the queue. */
export async function runWithQueuePaused(
    environment: TestEnvironment,
    queueName: QueueName,
    operation: () => Promise<unknown>,
): Promise<void> {
    const boss = new PgBoss({
        connectionString: environment.databaseUrl,
        max: 1,
        migrate: false,
        schedule: false,
        supervise: false,
    });
    await boss.start();
    await boss.pauseQueue(queueName);
    try {
        await operation();
    } finally {
        await boss.resumeQueue(queueName);
        await boss.stop();
    }
}

/** Holds the locks that `statement` takes until the returned client ends. */
export async function acquireLocks(
    environment: TestEnvironment,
    statement: string,
): Promise<Client> {
    const client = new Client(environment.databaseUrl);
    await client.connect();
    await client.query(`begin; ${statement}`);
    onTestFinished(() => client.end());
    return client;
}
