import { beforeEach, describe, it } from 'vitest';
import { expectError, expectInvalidField } from '../support/assertions.js';
import { buildRelative, PROFILE, SLEEP_HOURS } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { Method, TestUser } from '../support/test-user.js';

const UUID = '3f0c8a52-7d0e-4c0b-9d58-6a1f2f4c9b11';
const SIGN_IN_BODY = { idToken: 'a.b.c', nonce: 'nonce', platform: 'ios' };

const BODY_ROUTES: [Method, string, object][] = [
    ['post', '/auth/google', SIGN_IN_BODY],
    ['post', '/auth/apple', { ...SIGN_IN_BODY, authorizationCode: 'code' }],
    ['post', '/auth/google/token', { code: 'code', codeVerifier: 'verifier' }],
    ['post', '/auth/apple/callback', { code: 'code', state: 'state' }],
    ['patch', `/devices/${UUID}`, { pushToken: 'token' }],
    [
        'patch',
        '/me',
        { ...PROFILE, cycleHours: 3, theme: 'dark', locale: 'ko' },
    ],
    ['put', '/me/sleep-hours', SLEEP_HOURS],
    ['put', '/me/pause', { resumeAt: null }],
    ['post', '/checkins', { id: UUID, deviceId: UUID, source: 'button' }],
    ['post', '/relatives', buildRelative()],
    ['patch', `/relatives/${UUID}`, buildRelative()],
    ['post', '/groups', { name: 'Family' }],
    ['patch', `/groups/${UUID}`, { name: 'Family' }],
    ['post', '/invites', { groupId: UUID }],
    ['patch', `/memberships/${UUID}`, { displayName: 'Grandma' }],
];
const INVALID_VALUES = [
    'a\0b',
    '\ud800',
    'a'.repeat(9000),
    1e308,
    true,
    ['a'],
    { a: 1 },
];

const server = setUpTestServer();
let user: TestUser;

function postRawBody(body: string, contentType = 'application/json') {
    return user.request('post', '/groups').type(contentType).send(body);
}

beforeEach(async () => {
    user = await server.createUser();
});

describe('an invalid field', () => {
    it.each(BODY_ROUTES)(
        'is named in a 400 from %s %s',
        async (method, path, body) => {
            for (const field of Object.keys(body)) {
                for (const value of INVALID_VALUES) {
                    expectInvalidField(
                        await user.request(method, path, {
                            ...body,
                            [field]: value,
                        }),
                        field,
                    );
                }
            }
        },
    );
});

describe('a malformed request', () => {
    it.each([
        '{"name":',
        '[]',
        '[{"name":"Family"}]',
        'null',
        '"Family"',
        '\0',
    ])('gets 400 for the body %j', async (body) => {
        expectError(await postRawBody(body), 400, 'VALIDATION_FAILED');
    });

    it('gets 400 without a body', async () => {
        expectInvalidField(await user.request('post', '/groups'), 'name');
    });

    it('gets 400 for deeply nested JSON', async () => {
        expectInvalidField(
            await postRawBody(
                `{"name":${'['.repeat(8000)}${']'.repeat(8000)}}`,
            ),
            'name',
        );
    });

    it('gets 400 for keys that shadow Object.prototype', async () => {
        expectInvalidField(
            await postRawBody(
                '{"constructor":null,"__proto__":null,"toString":1}',
            ),
            'name',
        );
    });

    it('gets 400 for an unsupported charset', async () => {
        expectError(
            await postRawBody('{}', 'application/json; charset=euc-kr'),
            400,
            'VALIDATION_FAILED',
        );
    });

    it('gets 400 for a corrupt compressed body', async () => {
        expectError(
            await postRawBody('{}').set('content-encoding', 'gzip'),
            400,
            'VALIDATION_FAILED',
        );
    });

    it('gets 400 for invalid percent-encoding in the path', async () => {
        expectError(
            await user.request('get', '/invites/%E0%A4%A'),
            400,
            'VALIDATION_FAILED',
        );
    });

    it.each(['json', 'form'])(
        'gets 413 for a %s body over 16 KB',
        async (contentType) => {
            expectError(
                await postRawBody('a'.repeat(16 * 1024 + 1), contentType),
                413,
                'PAYLOAD_TOO_LARGE',
            );
        },
    );

    it('gets 404 for an unknown route', async () => {
        expectError(await user.request('get', '/unknown'), 404, 'NOT_FOUND');
    });
});
