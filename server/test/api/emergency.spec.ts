import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { SmtpError } from '../../dev/loopback/smtp-gateway.js';
import { expectError } from '../support/assertions.js';
import { runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
    SECOND_PHONE,
    SLEEP_HOURS,
    THIRD_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const PHONES = [FIRST_PHONE, SECOND_PHONE];
const EMERGENCY_TEXT =
    '[Safety check] Sunja (010-****-5678) asked for help at Jan 8, 12:00. Please call them now.';

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
    user = await server.createUser(PHONES);
});

describe('POST /alerts', () => {
    it('texts every relative, also before the first check-in', async () => {
        await user.openEmergency();

        expect(await server.takeSentSms()).toEqual(
            PHONES.map((phone) => ({ phone, text: EMERGENCY_TEXT })),
        );
    });

    it.each([
        ['ok', 0],
        ['reminding', 300],
        ['overdue', 360],
        ['alerted', 390],
    ])('texts every relative in the status %s', async (_status, minutes) => {
        await user.checkIn();
        await server.advanceTime(minutes);
        await server.takeSentSms();

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual(PHONES);
    });

    it('stops the schedule', async () => {
        await user.checkIn();

        expect(await user.openEmergency()).toMatchObject({
            status: 'alerted',
            deadlineAt: null,
            alertAt: null,
            notifications: [],
            lastAlert: { kind: 'emergency', resolvedAt: null },
        });
    });

    it('ends a timed pause, which then never resumes', async () => {
        await user.pauseUntil(getTimestamp(60));
        await user.openEmergency();

        await server.advanceTime(60);

        expect(await user.getMe()).toMatchObject({
            status: 'alerted',
            resumeAt: null,
        });
    });

    it('stays open when an earlier check-in is retried', async () => {
        const id = randomUUID();
        await user.checkIn({ id });
        await user.openEmergency();

        expect(await user.checkIn({ id })).toMatchObject({
            status: 'alerted',
            lastAlert: { resolvedAt: null },
        });
    });

    it('is refused without relatives, and leaves the timer running', async () => {
        const userWithoutRelatives = await server.signIn();
        const me = await userWithoutRelatives.checkIn();

        expectError(
            await userWithoutRelatives.request('post', '/alerts'),
            409,
            'NO_RELATIVES',
        );
        expect(await userWithoutRelatives.getMe()).toEqual(me);
    });

    it('keeps its queued texts at a check-in', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await user.openEmergency();
            await user.checkIn();
        });

        expect(await server.takeSmsRecipients()).toEqual(PHONES);
    });

    it('replaces the queued texts of a missed alert', async () => {
        await user.checkIn();

        await runWithQueuePaused(server, 'sms', async () => {
            await server.advanceTime(ALERT_DELAY_MINUTES);
            await user.openEmergency();
        });

        expect(await server.takeSentSms()).toEqual(
            PHONES.map((phone) => ({
                phone,
                text: expect.stringContaining('asked for help'),
            })),
        );
    });

    it('opens one emergency for concurrent requests', async () => {
        await Promise.all([user.openEmergency(), user.openEmergency()]);

        expect(await server.takeSmsRecipients()).toEqual(PHONES);
    });

    it('resends only the failed texts when it is repeated', async () => {
        server.smtpGateway.beforeAccept = ({ to }) => {
            if (to.startsWith(SECOND_PHONE)) {
                throw new SmtpError(554, 'Refused');
            }
        };
        await user.openEmergency();
        await server.takeSentSms();
        server.smtpGateway.beforeAccept = undefined;

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual([SECOND_PHONE]);
    });
});

describe('an open emergency', () => {
    beforeEach(async () => {
        await user.openEmergency();
        await server.takeSentSms();
    });

    it.each([
        [9, []],
        [10, PHONES],
    ])('repeated after %i minutes texts %j', async (minutes, expected) => {
        server.moveClock(minutes);

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual(expected);
    });

    it('is resolved by a check-in', async () => {
        const me = await user.checkIn();

        expect(me).toMatchObject({
            status: 'ok',
            lastAlert: { resolvedAt: me.lastCheckInAt },
        });
    });

    it('can be opened again right after a check-in', async () => {
        await user.checkIn();

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual(PHONES);
    });

    it('stays open when the sleep hours change', async () => {
        expect(await user.setSleepHours(SLEEP_HOURS)).toMatchObject({
            status: 'alerted',
            lastAlert: { resolvedAt: null },
        });
    });

    it('reaches a new relative, without the intro', async () => {
        await user.addRelative(THIRD_PHONE);

        expect(await server.takeSentSms()).toEqual([
            { phone: THIRD_PHONE, text: EMERGENCY_TEXT },
        ]);
    });

    it('reaches a corrected number, without the intro', async () => {
        const [relative] = await user.listRelatives();

        await user.updateRelative(relative.id, { phone: THIRD_PHONE });

        expect(await server.takeSentSms()).toEqual([
            { phone: THIRD_PHONE, text: EMERGENCY_TEXT },
        ]);
    });

    it('still defers the intro of a texted relative after 24 hours', async () => {
        await user.addRelative(THIRD_PHONE);
        await server.takeSentSms();

        server.moveClock(DAY_MINUTES);
        await server.runSmsRecovery();

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('sends only the intro to a relative who is added after 24 hours', async () => {
        server.moveClock(DAY_MINUTES);

        await user.addRelative(THIRD_PHONE);

        expect(await server.takeSentSms()).toEqual([
            {
                phone: THIRD_PHONE,
                text: expect.stringContaining('listed this number'),
            },
        ]);
    });

    it('releases a deferred intro once it is resolved', async () => {
        await user.addRelative(THIRD_PHONE);
        await server.takeSentSms();

        await user.checkIn();
        await server.runSmsRecovery();

        expect(await server.takeSentSms()).toEqual([
            {
                phone: THIRD_PHONE,
                text: expect.stringContaining('Nothing is wrong'),
            },
        ]);
    });
});

describe('after 60 emergency texts in 24 hours', () => {
    beforeEach(async () => {
        await user.openEmergency();
        await server.takeSentSms();
        await server.runQuery(`
            insert into sms_logs (user_id, phone_version, kind, status, event_at, created_at)
            select id, 1, 'emergency', 'sent', created_at, created_at
            from users, generate_series(1, 58)`);
        server.moveClock(10);
    });

    it('refuses another emergency', async () => {
        expectError(await user.request('post', '/alerts'), 429, 'RATE_LIMITED');
    });

    it('forwards the emergency to no further number', async () => {
        await user.addRelative(THIRD_PHONE);

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('accepts an emergency a day later', async () => {
        server.moveClock(DAY_MINUTES);

        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual(PHONES);
    });
});
