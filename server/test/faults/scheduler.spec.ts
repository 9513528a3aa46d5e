import { describe, expect, it } from 'vitest';
import { DeadlinesService } from '../../src/deadlines/deadlines.service.js';
import { acquireLocks, runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
} from '../support/fixtures.js';
import { seedUsers } from '../support/seed.js';
import { setUpTestServer } from '../support/test-server.js';
import { TestUser } from '../support/test-user.js';
import { waitUntil } from '../support/wait-until.js';

const server = setUpTestServer();

async function createRunningUser() {
    const user = await server.createUser([FIRST_PHONE]);
    await user.setPushToken('phone');
    await user.checkIn();
    return user;
}

function waitForBlockedQueries(expectedCount: number) {
    return waitUntil(async () => {
        const rows = await server.runQuery(`
            select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'
                and query not like '%pgboss%'`);
        return rows.length >= expectedCount;
    });
}

describe('a check-in that races the scheduler', () => {
    it('prevents the alert when it locks the user first', async () => {
        const user = await createRunningUser();
        await server.advanceTime(ALERT_DELAY_MINUTES - 1);
        const lockHolder = await acquireLocks(server, 'lock table check_ins');
        const checkIn = user.checkIn();
        await waitForBlockedQueries(1);

        server.moveClock(1);
        await server.app.get(DeadlinesService).processDueUsers();
        await lockHolder.end();
        await checkIn;
        await server.advanceTime(0);

        expect(await user.getMe()).toMatchObject({
            status: 'ok',
            lastAlert: null,
        });
    });

    it('cancels the alert when the scheduler locks the user first', async () => {
        const user = await createRunningUser();

        await runWithQueuePaused(server, 'sms', async () => {
            const lockHolder = await acquireLocks(server, 'lock table alerts');
            server.moveClock(ALERT_DELAY_MINUTES);
            await waitForBlockedQueries(1);
            const checkIn = user.checkIn();
            await waitForBlockedQueries(2);
            await lockHolder.end();
            await checkIn;
        });

        expect(await server.takeSentSms()).toEqual([]);
        expect(await user.getMe()).toMatchObject({
            status: 'ok',
            lastAlert: { recipients: [{ status: 'cancelled' }] },
        });
    });

    it('leaves no open alert and no text in any interleaving', async () => {
        const sessions = await seedUsers(server.databaseUrl, {
            userCount: 60,
            checkedInAt: server.now,
        });
        await server.advanceTime(ALERT_DELAY_MINUTES - 1);

        await runWithQueuePaused(server, 'sms', async () => {
            const checkIns = sessions.map((session) =>
                new TestUser(server.api, session).checkIn(),
            );
            await Promise.race(checkIns);
            await Promise.all([server.advanceTime(1), ...checkIns]);
        });

        expect(await server.takeSentSms()).toEqual([]);
        expect(
            await server.runQuery('select distinct status from users'),
        ).toEqual([{ status: 'ok' }]);
        expect(
            await server.runQuery(
                'select from alerts where resolved_at is null',
            ),
        ).toEqual([]);
    });
});

describe('the first pass after downtime', () => {
    it.each([8, 20, 100])(
        'gives one alert and no stale reminder after %i hours',
        async (hours) => {
            const user = await createRunningUser();

            await server.advanceTime(hours * 60);

            expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
            expect(await server.takePushKinds()).toEqual(['alerted']);
            expect((await user.getMe()).remindersSent).toEqual([]);
        },
    );

    it('alerts for a cycle that resumed and expired meanwhile', async () => {
        const user = await createRunningUser();
        await user.pauseUntil(getTimestamp(60));

        await server.advanceTime(60 + ALERT_DELAY_MINUTES);

        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });
});

describe('GET /health', () => {
    it.each([
        [1, 200, 'up'],
        [2, 503, 'down'],
    ])(
        'with an event %i minutes late returns %i',
        async (minutes, status, schedulerStatus) => {
            await createRunningUser();
            await acquireLocks(server, 'select from users for update');

            server.moveClock(300 + minutes);

            expect(await server.api.get('/health')).toMatchObject({
                status,
                body: { details: { scheduler: { status: schedulerStatus } } },
            });
        },
    );
});
