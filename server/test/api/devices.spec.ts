import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function findDevicesWithPushToken() {
    return server.runQuery(
        'select id from devices where push_token is not null',
    );
}

describe('PATCH /devices/:id', () => {
    it('moves a push token to the device that registered it last', async () => {
        await (await server.signIn()).setPushToken('token');
        const user = await server.signIn();

        await user.setPushToken('token');

        expect(await findDevicesWithPushToken()).toEqual([
            { id: user.session.deviceId },
        ]);
    });

    it('gives a push token to one of several concurrent devices', async () => {
        const users = [
            await server.signIn(),
            await server.signIn(),
            await server.signIn(),
        ];

        await Promise.all(users.map((user) => user.setPushToken('token')));

        expect(await findDevicesWithPushToken()).toHaveLength(1);
    });

    it('clears the push token with null', async () => {
        const user = await server.signIn();
        await user.setPushToken('token');

        await user.setPushToken(null);

        expect(await findDevicesWithPushToken()).toEqual([]);
    });
});

describe('DELETE /devices/:id', () => {
    it("ends the device's session", async () => {
        const user = await server.signIn();

        await user.requestBody('delete', `/devices/${user.session.deviceId}`);

        expectError(await user.request('get', '/me'), 401, 'UNAUTHORIZED');
    });

    it('leaves the timer running for other devices', async () => {
        const tablet = await server.signIn('sunja');
        const phone = await server.signIn('sunja');
        await phone.checkIn();

        await phone.requestBody('delete', `/devices/${phone.session.deviceId}`);

        expect((await tablet.getMe()).status).toBe('ok');
    });
});

describe('an authenticated request', () => {
    it('updates lastSeenAt once it is an hour old', async () => {
        const user = await server.signIn();
        server.moveClock(60);

        await user.getMe();

        expect(
            await server.runQuery('select last_seen_at from devices'),
        ).toEqual([{ last_seen_at: server.now }]);
    });
});
