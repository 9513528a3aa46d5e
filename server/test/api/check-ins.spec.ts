import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError, expectInvalidField } from '../support/assertions.js';
import {
    ALERT_DELAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
    START_TIME,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();

describe('POST /checkins', () => {
    it('starts a cycle at the server time', async () => {
        const user = await server.signIn();

        expect(await user.checkIn({ at: getTimestamp(-90) })).toMatchObject({
            status: 'ok',
            lastCheckInAt: getTimestamp(0),
            cycleStartedAt: getTimestamp(0),
            deadlineAt: getTimestamp(360),
            alertAt: getTimestamp(390),
        });
    });

    it('records the device and the source', async () => {
        const user = await server.signIn();

        await user.checkIn({ source: 'notification' });

        expect(
            await server.runQuery(
                'select device_id, source, at from check_ins',
            ),
        ).toEqual([
            {
                device_id: user.session.deviceId,
                source: 'notification',
                at: START_TIME,
            },
        ]);
    });

    it("resets the timer on the account's other devices", async () => {
        const phone = await server.signIn('sunja');
        const tablet = await server.signIn('sunja');

        const me = await phone.checkIn();

        expect(await tablet.getMe()).toEqual(me);
    });

    it('does not move the deadline when an id is retried', async () => {
        const user = await server.signIn();
        const id = randomUUID();
        await user.checkIn({ id });
        await server.advanceTime(10);

        const me = await user.checkIn({ id });

        expect(me.deadlineAt).toBe(getTimestamp(360));
    });

    it('records concurrent requests with one id once', async () => {
        const user = await server.signIn();
        const id = randomUUID();

        await Promise.all([user.checkIn({ id }), user.checkIn({ id })]);

        expect(await server.runQuery('select id from check_ins')).toEqual([
            { id },
        ]);
    });

    it('accepts an id that another user has used', async () => {
        const id = randomUUID();
        await (await server.signIn()).checkIn({ id });
        const user = await server.signIn();

        expect((await user.checkIn({ id })).status).toBe('ok');
    });

    it.each([
        ['id', 'tap-1'],
        ['id', null],
        ['deviceId', undefined],
        ['source', 'watch'],
        ['tappedAt', '2027-02-30T12:00:00Z'],
        ['tappedAt', null],
    ])('refuses %s: %j', async (field, value) => {
        const user = await server.signIn();
        const body = {
            deviceId: user.session.deviceId,
            source: 'button',
            [field]: value,
        };

        expectInvalidField(
            await user.request('post', '/checkins', body),
            field,
        );
    });
});

describe('a tap that arrives late', () => {
    const tappedAt = getTimestamp(-1);
    let user: TestUser;

    function postLateCheckIn() {
        return user.request('post', '/checkins', {
            deviceId: user.session.deviceId,
            source: 'button',
            tappedAt,
        });
    }

    beforeEach(async () => {
        user = await server.createUser([FIRST_PHONE]);
    });

    it('counts from the server time', async () => {
        const me = await user.checkIn({ tappedAt });

        expect(me.lastCheckInAt).toBe(getTimestamp(0));
    });

    it('resolves a missed alert that opened after it', async () => {
        await user.checkIn();
        await server.advanceTime(ALERT_DELAY_MINUTES);

        const me = await user.checkIn({ tappedAt: getTimestamp(300) });

        expect(me.lastAlert?.resolvedAt).toBe(
            getTimestamp(ALERT_DELAY_MINUTES),
        );
    });

    describe.each([
        ['an emergency', () => user.openEmergency()],
        ['an open-ended pause', () => user.pauseUntil(null)],
        ['a timed pause', () => user.pauseUntil(getTimestamp(60))],
    ])('during %s', (_description, stopTimer) => {
        it('returns 409 CHECK_IN_SUPERSEDED when the tap is older', async () => {
            await stopTimer();

            expectError(await postLateCheckIn(), 409, 'CHECK_IN_SUPERSEDED');
        });

        it('keeps the timer unchanged when the tap is older', async () => {
            const expectedUser = await stopTimer();

            await postLateCheckIn();

            expect(await user.getMe()).toMatchObject({
                status: expectedUser.status,
                deadlineAt: expectedUser.deadlineAt,
            });
        });

        it('starts a cycle when the tap is not older', async () => {
            await stopTimer();

            const me = await user.checkIn({ tappedAt: getTimestamp(0) });

            expect(me.status).toBe('ok');
        });

        it('accepts the retry of an older tap that was recorded', async () => {
            const id = randomUUID();
            await user.checkIn({ id, tappedAt });
            const expectedUser = await stopTimer();

            const me = await user.checkIn({ id, tappedAt });

            expect(me.status).toBe(expectedUser.status);
        });
    });
});
