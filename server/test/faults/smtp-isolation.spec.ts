import { describe, expect, it } from 'vitest';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import { MAX_SMTP_CONNECTION_COUNT } from '../../src/sms/smtp.client.js';
import { blockSmtp, runWithQueuePaused } from '../support/faults.js';
import { FIRST_PHONE, SECOND_PHONE, THIRD_PHONE } from '../support/fixtures.js';
import { seedUsers } from '../support/seed.js';
import { setUpTestServer } from '../support/test-server.js';
import { TestUser } from '../support/test-user.js';
import { waitUntil } from '../support/wait-until.js';

const server = setUpTestServer();

async function enqueueIntros(userCount: number) {
    for (const session of await seedUsers(server.databaseUrl, {
        userCount,
        checkedInAt: server.now,
    })) {
        const user = new TestUser(server.api, session);
        const [{ id }] = await user.listRelatives();
        await user.requestBody('post', `/relatives/${id}/resend-intro`);
    }
}

describe('SMS delivery', () => {
    it('reaches the other relatives when one is refused', async () => {
        const user = await server.createUser([
            REJECTED_NUMBER,
            FIRST_PHONE,
            SECOND_PHONE,
        ]);

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual([
            FIRST_PHONE,
            SECOND_PHONE,
        ]);
    });

    it('continues while the gateway hangs on one text', async () => {
        const user = await server.createUser([FIRST_PHONE, SECOND_PHONE]);
        const laterUser = await server.createUser([THIRD_PHONE]);
        const { blockedMessages } = blockSmtp(server, ({ to }) =>
            to.startsWith(FIRST_PHONE),
        );
        await user.openEmergency();
        await waitUntil(() => blockedMessages.length === 1);

        await laterUser.openEmergency();
        await waitUntil(() => server.smtpGateway.messages.length === 2);

        // A timeout of the blocked text would have logged a failure.
        expect(server.logOutput).not.toContain('SMS attempt failed');
    });

    it('times out a hanging attempt, and retries it once', async () => {
        const user = await server.createUser([FIRST_PHONE]);
        let attemptCount = 0;
        blockSmtp(server, () => ++attemptCount === 1);

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
        expect(attemptCount).toBe(2);
    });

    it('sends an alert ahead of a backlog of intros', async () => {
        const user = await server.createUser([FIRST_PHONE]);
        const { blockedMessages } = blockSmtp(server);

        await runWithQueuePaused(server, 'sms', async () => {
            await enqueueIntros(MAX_SMTP_CONNECTION_COUNT);
            await user.openEmergency();
        });
        await waitUntil(
            () => blockedMessages.length >= MAX_SMTP_CONNECTION_COUNT,
        );

        expect(blockedMessages.map(({ to }) => to)).toContain(
            `${FIRST_PHONE}@sms.munan.test`,
        );
    });
});
