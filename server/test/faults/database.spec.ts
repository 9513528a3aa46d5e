import { Pool } from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runAdminQuery } from '../../dev/local-database.js';
import { Database } from '../../src/database/database.js';
import { TransactionRunner } from '../../src/database/transaction-runner.js';
import { expectError } from '../support/assertions.js';
import { acquireLocks } from '../support/faults.js';
import { ALERT_DELAY_MINUTES, FIRST_PHONE } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

// An unhandled error that would crash the server fails the Vitest run.
const server = setUpTestServer();

async function terminateConnections(condition = 'true') {
    const rows = await runAdminQuery(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = $1 and ${condition}`,
        [server.databaseName],
    );
    return rows.length;
}

async function runWithDatabaseDown(operation: () => Promise<void>) {
    await runAdminQuery(
        `alter database ${server.databaseName} allow_connections false`,
    );
    try {
        await terminateConnections();
        await operation();
    } finally {
        await runAdminQuery(
            `alter database ${server.databaseName} allow_connections true`,
        );
    }
}

describe('a database outage', () => {
    it('fails /health until it ends', async () => {
        await runWithDatabaseDown(async () => {
            expect(await server.api.get('/health')).toMatchObject({
                status: 503,
                body: { error: { database: { status: 'down' } } },
            });
        });

        expect((await server.api.get('/health')).status).toBe(200);
    });

    it('gives a 5xx, so that the app neither signs out nor drops a tap', async () => {
        const user = await server.signIn();

        await runWithDatabaseDown(async () => {
            expectError(
                await user.request('post', '/checkins'),
                500,
                'INTERNAL_ERROR',
            );
        });
    });

    it('delays an alert without losing it', async () => {
        const user = await server.createUser([FIRST_PHONE]);
        await user.checkIn();

        await runWithDatabaseDown(async () => {
            server.moveClock(ALERT_DELAY_MINUTES);
            await waitUntil(() =>
                server.logOutput.includes('Scheduler pass failed'),
            );
        });
        await waitUntil(() => server.smtpGateway.messages.length > 0);

        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });
});

describe('a pooled connection', () => {
    it('gets its idle transaction timeout from SET, which PgBouncer accepts', async () => {
        const { rows } = await server.app.get(Database).execute(`
            select setting, source from pg_settings
            where name = 'idle_in_transaction_session_timeout'`);

        expect(rows).toEqual([{ setting: '30000', source: 'session' }]);
    });
});

describe('a deadlock', () => {
    it('ends with both transactions committed', async () => {
        const runner = server.app.get(TransactionRunner);
        let lockCount = 0;
        const lockInOrder = (firstKey: number, secondKey: number) =>
            runner.runTransaction(async (tx) => {
                await tx.execute(`select pg_advisory_xact_lock(${firstKey})`);
                lockCount++;
                await waitUntil(() => lockCount >= 2);
                await tx.execute(`select pg_advisory_xact_lock(${secondKey})`);
                return 'committed';
            });

        const results = await Promise.all([
            lockInOrder(1, 2),
            lockInOrder(2, 1),
        ]);

        expect(results).toEqual(['committed', 'committed']);
    });
});

describe('a dropped connection', () => {
    it('in the middle of a scheduler pass still ends in one text', async () => {
        await (await server.createUser([FIRST_PHONE])).checkIn();
        const lockHolder = await acquireLocks(server, 'lock table sms_logs');
        server.moveClock(ALERT_DELAY_MINUTES);

        await waitUntil(
            async () =>
                (await terminateConnections("wait_event = 'relation'")) > 0,
        );
        await lockHolder.end();
        await server.advanceTime(0);

        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });

    it('at BEGIN frees its slot in the pool', async () => {
        const pool = new Pool({ connectionString: server.databaseUrl, max: 1 });
        onTestFinished(() => pool.end());
        pool.once('acquire', (client) => void client.end());
        const runner = new TransactionRunner(pool);

        await expect(runner.runTransaction(async () => {})).rejects.toThrow(
            'begin',
        );

        expect(pool.totalCount).toBe(0);
    });
});
