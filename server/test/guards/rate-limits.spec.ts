import { describe, expect, it } from 'vitest';
import { collectStatuses, expectError } from '../support/assertions.js';
import { setUpTestServer } from '../support/test-server.js';
import type { Method, TestUser } from '../support/test-user.js';

const server = setUpTestServer({
    SIGN_IN_RATE_LIMIT: '20',
    TRUSTED_PROXY_COUNT: '1',
});

function exhaustLimit(user: TestUser, method: Method, path: string) {
    return collectStatuses(
        Array.from({ length: 30 }, () => user.request(method, path)),
    );
}

function postSignIn(forwardedFor: string) {
    return server.api.post('/auth/apple').set('x-forwarded-for', forwardedFor);
}

describe('rate limits', () => {
    it.each<[Method, string]>([
        ['get', '/invites/AAAAAAAA'],
        ['post', '/memberships'],
        ['post', '/relatives'],
        ['post', '/alerts'],
    ])('allow 30 requests a minute to %s %s', async (method, path) => {
        const user = await server.signIn();

        expect(await exhaustLimit(user, method, path)).not.toContain(429);
        expectError(await user.request(method, path), 429, 'RATE_LIMITED');
    });

    it('count users behind one address separately', async () => {
        await exhaustLimit(await server.signIn(), 'get', '/invites/AAAAAAAA');
        const otherUser = await server.signIn();

        expectError(
            await otherUser.request('get', '/invites/AAAAAAAA'),
            404,
            'INVITE_NOT_FOUND',
        );
    });

    it('count sign-ins by the address that the trusted proxy reports', async () => {
        await collectStatuses(
            Array.from({ length: 20 }, () => postSignIn('192.0.2.1')),
        );

        expect((await postSignIn('192.0.2.2, 192.0.2.1')).status).toBe(429);
        expect((await postSignIn('192.0.2.2')).status).toBe(400);
    });

    it('never apply to check-ins', async () => {
        const user = await server.signIn();

        await Promise.all(Array.from({ length: 70 }, () => user.checkIn()));

        expect(await server.runQuery('select from check_ins')).toHaveLength(70);
    });
});
