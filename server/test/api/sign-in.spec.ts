import {
    decodeJwt,
    generateKeyPair,
    type JWTPayload,
    SignJWT,
    UnsecuredJWT,
} from 'jose';
import { describe, expect, it } from 'vitest';
import { CLIENT_SETTINGS } from '../../dev/loopback/identity-provider.js';
import { computeSha256 } from '../../src/auth/sha256.js';
import { expectError } from '../support/assertions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

describe.each([
    [
        'google',
        [
            CLIENT_SETTINGS.GOOGLE_IOS_CLIENT_ID,
            CLIENT_SETTINGS.GOOGLE_WEB_CLIENT_ID,
        ],
    ],
    [
        'apple',
        [CLIENT_SETTINGS.APPLE_BUNDLE_ID, CLIENT_SETTINGS.APPLE_SERVICES_ID],
    ],
] as const)('POST /auth/%s', (provider, audiences) => {
    function issueIdToken(claims: JWTPayload = {}) {
        return server.identityProvider.issueIdToken(provider, {
            sub: 'sunja',
            ...claims,
        });
    }

    function postCredential(credential: object) {
        return server.api
            .post(`/auth/${provider}`)
            .send({ ...credential, platform: 'android' });
    }

    it.each(audiences)('accepts the audience %s', async (aud) => {
        const response = await postCredential(await issueIdToken({ aud }));

        expect(response.body).toEqual({
            sessionToken: expect.stringMatching(/^[\w-]{43}$/),
            deviceId: expect.any(String),
        });
    });

    it.each([
        ['an expired token', { exp: 1 }],
        ['a token without an expiry', { exp: undefined }],
        ['a wrong audience', { aud: 'another-app' }],
        ['a wrong issuer', { iss: 'https://issuer.test' }],
        ['a wrong nonce', { nonce: computeSha256('another-nonce') }],
        ['a token without a nonce', { nonce: undefined }],
        ['a token without a subject', { sub: undefined }],
    ])('refuses %s', async (_title, claims) => {
        const response = await postCredential(await issueIdToken(claims));

        expectError(response, 401, 'INVALID_ID_TOKEN');
    });

    it('refuses the nonce claim in place of the raw nonce', async () => {
        const { idToken } = await issueIdToken();

        const response = await postCredential({
            idToken,
            nonce: decodeJwt(idToken).nonce,
        });

        expectError(response, 401, 'INVALID_ID_TOKEN');
    });

    it('refuses an unsigned token', async () => {
        const { idToken, nonce } = await issueIdToken();

        const response = await postCredential({
            idToken: new UnsecuredJWT(decodeJwt(idToken)).encode(),
            nonce,
        });

        expectError(response, 401, 'INVALID_ID_TOKEN');
    });

    it.each(['loopback', 'unknown'])(
        "refuses another key's signature under the key id %s",
        async (kid) => {
            const { idToken, nonce } = await issueIdToken();
            const { privateKey } = await generateKeyPair('RS256');
            const resignedToken = await new SignJWT(decodeJwt(idToken))
                .setProtectedHeader({ alg: 'RS256', kid })
                .sign(privateKey);

            const response = await postCredential({
                idToken: resignedToken,
                nonce,
            });

            expectError(response, 401, 'INVALID_ID_TOKEN');
        },
    );

    it('refuses a string that is not a JWT', async () => {
        const response = await postCredential({
            idToken: 'a.b.c',
            nonce: 'nonce',
        });

        expectError(response, 401, 'INVALID_ID_TOKEN');
    });
});

describe('accounts', () => {
    it('gives concurrent first sign-ins one account', async () => {
        const [phone, tablet] = await Promise.all([
            server.signIn('sunja'),
            server.signIn('sunja'),
        ]);

        expect((await tablet.getMe()).uid).toBe((await phone.getMe()).uid);
    });

    it('keeps equal subjects of different providers apart', async () => {
        await server.signIn('sunja');
        const credential = await server.identityProvider.issueIdToken('apple', {
            sub: 'sunja',
        });

        await server.api
            .post('/auth/apple')
            .send({ ...credential, platform: 'ios' });

        expect(await server.runQuery('select from users')).toHaveLength(2);
    });

    it('stores only the hash of a session token', async () => {
        const { session } = await server.signIn();

        const rows = await server.runQuery(
            'select session_token_hash as hash from devices',
        );

        expect(rows).toEqual([{ hash: computeSha256(session.sessionToken) }]);
    });
});
