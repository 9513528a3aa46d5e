import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectInvalidField } from '../support/assertions.js';
import { getTimestamp, START_TIME } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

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
