import { describe, expect, it } from 'vitest';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import { ALERT_DELAY_MINUTES, FIRST_PHONE } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({ SMS_RETRY_DELAY_SECONDS: '60' });

/** Makes the waiting attempts due now, and returns their delays in seconds. */
async function skipRetryDelays() {
    await server.waitForJobs();
    const jobs = await server.runQuery(`
        with waiting as (
            select id, round(extract(epoch from start_after - created_on))::int as delay
            from pgboss.job where name = 'sms' and state = 'created'
        )
        update pgboss.job set start_after = now()
        from waiting where job.id = waiting.id
        returning delay`);
    return jobs.map((job) => job.delay);
}

describe('a text that the gateway refuses', () => {
    it('is retried after 1, 2 and 4 minutes, and then fails', async () => {
        const user = await server.createUser([REJECTED_NUMBER]);

        const delays = [
            await skipRetryDelays(),
            await skipRetryDelays(),
            await skipRetryDelays(),
            await skipRetryDelays(),
        ];

        expect(delays).toEqual([[60], [120], [240], []]);
        expect(await user.listRelatives()).toMatchObject([
            { introSentAt: null, lastSms: { status: 'failed' } },
        ]);
    });

    it('keeps its one waiting job when the recovery task runs', async () => {
        await server.createUser([REJECTED_NUMBER]);

        await server.runSmsRecovery();

        expect(await skipRetryDelays()).toEqual([60]);
    });

    it('is sent once by the first retry that succeeds', async () => {
        const user = await server.createUser([FIRST_PHONE]);
        await user.checkIn();
        await server.smtpGateway.stop();
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.waitForJobs();
        await server.smtpGateway.start();

        await skipRetryDelays();

        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
        expect(await skipRetryDelays()).toEqual([]);
    });
});
