import { beforeEach, describe, expect, it } from 'vitest';
import { blockSmtp, runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
    SECOND_PHONE,
    THIRD_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';
import { waitUntil } from '../support/wait-until.js';

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
    user = await server.createUser([FIRST_PHONE, SECOND_PHONE]);
    await user.checkIn();
});

describe('a missed check-in', () => {
    it('texts each relative once, 30 minutes after the deadline', async () => {
        await server.advanceTime(ALERT_DELAY_MINUTES);

        const text =
            '[Safety check] Sunja (010-****-5678) has not confirmed since Jan 8, 12:00. Please check on them.';
        expect(await server.takeSentSms()).toEqual([
            { phone: FIRST_PHONE, text },
            { phone: SECOND_PHONE, text },
        ]);
    });

    it('texts nobody after a check-in in the grace period', async () => {
        await server.advanceTime(ALERT_DELAY_MINUTES - 1);
        await user.checkIn();

        await server.advanceTime(60);

        expect(await server.takeSentSms()).toEqual([]);
    });

    it("shows each text's status in GET /me", async () => {
        const relatives = await user.listRelatives();

        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.waitForJobs();

        const openedAt = getTimestamp(ALERT_DELAY_MINUTES);
        expect((await user.getMe()).lastAlert).toEqual({
            id: expect.any(String),
            kind: 'missed',
            openedAt,
            resolvedAt: null,
            canSendResolutionSms: false,
            recipients: relatives.map(({ id, name }) => ({
                relativeId: id,
                name,
                status: 'sent',
                sentAt: openedAt,
                resolutionStatus: null,
            })),
        });
    });

    it('cancels its queued texts at a check-in', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await user.checkIn();
        });

        expect(await server.takeSentSms()).toEqual([]);
        expect((await user.getMe()).lastAlert?.recipients).toMatchObject([
            { status: 'cancelled' },
            { status: 'cancelled' },
        ]);
    });

    it('cancels its queued texts at a pause', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await user.pauseUntil(null);
        });

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('uses the profile that is current when a text is sent', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await user.updateMe({
                name: '김순자',
                phone: '010-9999-4321',
                locale: 'ko',
            });
        });

        const [{ text }] = await server.takeSentSms();
        expect(text).toBe(
            '[안부 확인] 김순자(010-****-4321)님 8일 12:00 이후 응답이 없습니다. 직접 전화해 주세요.',
        );
    });

    it('records as sent the texts that were in flight at a check-in', async () => {
        const { blockedMessages, unblock } = blockSmtp(server);
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await waitUntil(() => blockedMessages.length === 2);

        await user.checkIn();
        unblock();
        await server.waitForJobs();

        expect((await user.getMe()).lastAlert).toMatchObject({
            canSendResolutionSms: true,
            recipients: [{ status: 'sent' }, { status: 'sent' }],
        });
    });
});

describe('an open missed alert', () => {
    beforeEach(async () => {
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.takeSentSms();
    });

    it('keeps the deadline and the alert time', async () => {
        expect(await user.getMe()).toMatchObject({
            status: 'alerted',
            deadlineAt: getTimestamp(360),
            alertAt: getTimestamp(390),
        });
    });

    it('sends no further text', async () => {
        await server.advanceTime(6 * 60);
        await server.runSmsRecovery();
        await server.advanceTime(3 * DAY_MINUTES);

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('repeats its push after 6 hours', async () => {
        await user.setPushToken('phone');

        await server.advanceTime(6 * 60);

        expect(await server.takePushKinds()).toEqual(['alerted']);
    });

    it('is resolved by a check-in, without a text', async () => {
        const me = await user.checkIn();

        expect(me).toMatchObject({
            status: 'ok',
            lastAlert: { resolvedAt: me.lastCheckInAt },
        });
        expect(await server.takeSentSms()).toEqual([]);
    });

    it('is followed by a new alert when the next cycle is missed', async () => {
        await user.checkIn();

        await server.advanceTime(ALERT_DELAY_MINUTES);

        expect(await server.takeSmsRecipients()).toEqual([
            FIRST_PHONE,
            SECOND_PHONE,
        ]);
    });

    it('sends only the intro to a relative who is added now', async () => {
        await user.addRelative(THIRD_PHONE);

        expect(await server.takeSentSms()).toEqual([
            {
                phone: THIRD_PHONE,
                text: expect.stringContaining('listed this number'),
            },
        ]);
    });
});
