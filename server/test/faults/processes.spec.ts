import { describe, expect, it } from 'vitest';
import { blockSmtp } from '../support/faults.js';
import { spawnServer } from '../support/production.js';
import { SEEDED_RELATIVE_COUNT, seedUsersDueAt } from '../support/seed.js';
import { TestEnvironment } from '../support/test-environment.js';
import { waitUntil } from '../support/wait-until.js';

const context = new TestEnvironment().registerHooks();

async function expectOneSmsPerRelative() {
    const relatives = await context.runQuery(
        "select replace(phone, '+82', '0') as number from relatives order by phone",
    );
    await waitUntil(
        () => context.smtpGateway.messages.length >= relatives.length,
    );
    expect(await context.takeSmsRecipients()).toEqual(
        relatives.map((relative) => relative.number),
    );
}

async function spawnServerWithSmsInFlight() {
    const { blockedMessages, unblock } = blockSmtp(context);
    await seedUsersDueAt(context.databaseUrl, 1, new Date());
    const server = spawnServer(context.environment);
    await waitUntil(() => blockedMessages.length === SEEDED_RELATIVE_COUNT);
    return { server, unblock };
}

describe('production processes', () => {
    it('send each text once when two run at the same time', async () => {
        const servers = [
            spawnServer(context.environment),
            spawnServer(context.environment),
        ];
        await Promise.all(servers.map((server) => server.waitForUrl()));

        await seedUsersDueAt(context.databaseUrl, 250, new Date());

        await expectOneSmsPerRelative();
    });

    it("send a killed worker's texts after a restart", async () => {
        const { server } = await spawnServerWithSmsInFlight();

        await server.kill('SIGKILL');
        context.smtpGateway.beforeAccept = undefined;
        spawnServer(context.environment);

        await expectOneSmsPerRelative();
    });

    it('finish the sends in flight on SIGTERM', async () => {
        const { server, unblock } = await spawnServerWithSmsInFlight();

        const exitCode = server.kill('SIGTERM');
        await waitUntil(() =>
            server.output.includes('Waiting for jobs in flight'),
        );
        unblock();

        expect(await exitCode).toBe(0);
        expect(
            await context.runQuery('select distinct status from sms_logs'),
        ).toEqual([{ status: 'sent' }]);
    });

    it('run the recovery task from its schedule', async () => {
        await context.smtpGateway.stop();
        await seedUsersDueAt(context.databaseUrl, 1, new Date());
        const server = spawnServer(context.environment);
        await waitUntil(
            () =>
                server.output.match(/"attempts":4/g)?.length ===
                SEEDED_RELATIVE_COUNT,
        );
        await context.smtpGateway.start();

        // Enqueues the job that the 5-minute schedule would enqueue next.
        await context.runQuery(`
            insert into pgboss.job (name, data)
            select name, '{}' from pgboss.schedule where cron = '*/5 * * * *'`);

        await expectOneSmsPerRelative();
    });
});
