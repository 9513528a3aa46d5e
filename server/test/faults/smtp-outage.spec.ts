import { beforeEach, describe, expect, it } from 'vitest';
import { SmtpError } from '../../dev/loopback/smtp-gateway.js';
import { runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    SECOND_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const PHONES = [FIRST_PHONE, SECOND_PHONE];

const server = setUpTestServer();
let user: TestUser;

async function recoverAndTakeRecipients() {
    await server.runSmsRecovery();
    return server.takeSmsRecipients();
}

beforeEach(async () => {
    user = await server.createUser(PHONES);
    await user.checkIn();
});

describe('a gateway outage that outlasts the retries', () => {
    beforeEach(async () => {
        await server.smtpGateway.stop();
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.waitForJobs();
        await recoverAndTakeRecipients();
        await server.smtpGateway.start();
    });

    it('shows the texts as failed', async () => {
        expect((await user.getMe()).lastAlert?.recipients).toMatchObject([
            { status: 'failed' },
            { status: 'failed' },
        ]);
    });

    it('still ends in one text per relative', async () => {
        expect(await recoverAndTakeRecipients()).toEqual(PHONES);
        expect(await recoverAndTakeRecipients()).toEqual([]);
    });

    it('sends nothing once the user has checked in', async () => {
        await user.checkIn();

        expect(await recoverAndTakeRecipients()).toEqual([]);
    });

    it('sends nothing when a check-in races the recovery', async () => {
        await runWithQueuePaused(server, 'sms', () =>
            Promise.all([user.checkIn(), server.runSmsRecovery()]),
        );

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('sends nothing after 24 hours', async () => {
        await server.advanceTime(DAY_MINUTES);

        expect(await recoverAndTakeRecipients()).toEqual([]);
    });

    it('skips a relative who has been deleted', async () => {
        await user.deleteRelative((await user.listRelatives())[0].id);

        expect(await recoverAndTakeRecipients()).toEqual([SECOND_PHONE]);
    });

    it('degrades /health without failing it', async () => {
        await server.advanceTime(2);

        expect(await server.api.get('/health')).toMatchObject({
            status: 200,
            body: { status: 'degraded', details: { sms: { delayedCount: 2 } } },
        });
    });
});

describe('/health', () => {
    it.each([
        ['degraded', PHONES],
        ['ok', [FIRST_PHONE]],
    ])(
        'is %s when the gateway rejects the alert to %j',
        async (expectedStatus, rejectedPhones) => {
            server.smtpGateway.beforeAccept = ({ to }) => {
                if (rejectedPhones.some((phone) => to.startsWith(phone))) {
                    throw new SmtpError(554, 'Refused');
                }
            };
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await server.waitForJobs();
            await server.advanceTime(2);

            expect((await server.api.get('/health')).body.status).toBe(
                expectedStatus,
            );
        },
    );
});

describe('the recovery task', () => {
    it.each([
        [451, PHONES],
        [530, PHONES],
        [554, []],
    ])('after SMTP status %i texts %j', async (responseCode, expected) => {
        server.smtpGateway.beforeAccept = () => {
            throw new SmtpError(responseCode, 'Refused');
        };
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.waitForJobs();
        server.smtpGateway.beforeAccept = undefined;

        expect(await recoverAndTakeRecipients()).toEqual(expected);
    });

    it('sends a queued text whose job was lost', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await server.runQuery('delete from pgboss.job');
        });

        expect(await recoverAndTakeRecipients()).toEqual(PHONES);
    });
});
