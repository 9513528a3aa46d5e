import { beforeEach, describe, expect, it } from 'vitest';
import { expectInvalidField } from '../support/assertions.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
    SLEEP_HOURS,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const PAUSE_MINUTES = 3 * DAY_MINUTES;
const RESUME_AT = getTimestamp(PAUSE_MINUTES);

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
    user = await server.createUser([FIRST_PHONE]);
    await user.setPushToken('phone');
});

describe('a 3-day pause', () => {
    beforeEach(async () => {
        await user.pauseUntil(RESUME_AT);
    });

    it('describes the cycle that starts at resumeAt', async () => {
        const me = await user.getMe();

        expect(me).toMatchObject({
            status: 'paused',
            lastCheckInAt: getTimestamp(0),
            resumeAt: RESUME_AT,
            cycleStartedAt: RESUME_AT,
            deadlineAt: getTimestamp(PAUSE_MINUTES + 360),
            alertAt: getTimestamp(PAUSE_MINUTES + 390),
        });
        expect(me.notifications[0]).toMatchObject({
            kind: 'resumed',
            scheduledAt: RESUME_AT,
        });
    });

    it('is silent until resumeAt', async () => {
        await server.advanceTime(PAUSE_MINUTES - 1);

        expect(await server.takePushKinds()).toEqual([]);
        expect(await server.takeSentSms()).toEqual([]);
    });

    it('resumes with a push', async () => {
        await server.advanceTime(PAUSE_MINUTES);

        expect(await server.takePushKinds()).toEqual(['resumed']);
        expect(await user.getMe()).toMatchObject({
            status: 'ok',
            resumeAt: null,
            lastCheckInAt: getTimestamp(0),
        });
    });

    it('alerts after a full cycle, and names the last check-in', async () => {
        await server.advanceTime(PAUSE_MINUTES);
        await server.advanceTime(ALERT_DELAY_MINUTES);

        expect(await server.takeSentSms()).toEqual([
            {
                phone: FIRST_PHONE,
                text: expect.stringContaining('since Jan 8, 12:00'),
            },
        ]);
    });

    it('ends early at a check-in', async () => {
        await server.advanceTime(60);

        expect(await user.checkIn()).toMatchObject({
            status: 'ok',
            resumeAt: null,
            deadlineAt: getTimestamp(420),
        });
    });

    it('applies new sleep hours to the resumed cycle, and stays paused', async () => {
        const me = await user.setSleepHours({
            ...SLEEP_HOURS,
            startTime: '17:00',
            endTime: '20:00',
        });

        expect(me).toMatchObject({
            status: 'paused',
            resumeAt: RESUME_AT,
            deadlineAt: getTimestamp(PAUSE_MINUTES + 9 * 60),
        });
    });

    it('resumes silently inside sleep hours', async () => {
        await user.setSleepHours({
            ...SLEEP_HOURS,
            startTime: '11:00',
            endTime: '13:00',
        });

        await server.advanceTime(PAUSE_MINUTES);

        expect((await user.getMe()).status).toBe('ok');
        expect(await server.takePushKinds()).toEqual([]);
    });
});

describe('PUT /me/pause', () => {
    it('pauses indefinitely with a null resumeAt', async () => {
        await user.checkIn();
        await user.pauseUntil(null);

        await server.advanceTime(60 * DAY_MINUTES);

        expect(await user.getMe()).toMatchObject({
            status: 'paused',
            resumeAt: null,
            deadlineAt: null,
            notifications: [],
            lastAlert: null,
        });
    });

    it('resolves an open alert', async () => {
        await user.openEmergency();

        expect((await user.pauseUntil(null)).lastAlert?.resolvedAt).toBe(
            getTimestamp(0),
        );
    });

    it('accepts a resumeAt 30 days ahead', async () => {
        const resumeAt = getTimestamp(30 * DAY_MINUTES);

        expect((await user.pauseUntil(resumeAt)).resumeAt).toBe(resumeAt);
    });

    it.each([
        getTimestamp(-1),
        getTimestamp(0),
        getTimestamp(30 * DAY_MINUTES + 1),
        '2027-01-10T09:00:00',
        '2027-01-10T23:59:60Z',
        'tomorrow',
        5,
        undefined,
    ])('refuses the resumeAt %j', async (resumeAt) => {
        expectInvalidField(
            await user.request('put', '/me/pause', { resumeAt }),
            'resumeAt',
        );
    });
});
