import { createPublicKey } from 'node:crypto';
import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { CLIENT_SETTINGS } from '../../dev/loopback/identity-provider.js';
import { setUpTestServer } from '../support/test-server.js';
import { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
const provider = server.identityProvider;
const { APPLE_BUNDLE_ID, APPLE_PRIVATE_KEY, APPLE_SERVICES_ID } =
    CLIENT_SETTINGS;

async function signInWithApple({
    aud = APPLE_BUNDLE_ID,
    authorizationCode = 'valid',
} = {}) {
    provider.tokensByCode.set('valid', {
        refresh_token: 'apple-refresh-token',
    });
    const credential = await provider.issueIdToken('apple', {
        sub: 'sunja',
        aud,
    });
    const { body } = await server.api
        .post('/auth/apple')
        .send({ ...credential, platform: 'ios', authorizationCode })
        .expect(201);
    return new TestUser(server.api, body);
}

describe("Apple's refresh token", () => {
    it.each([APPLE_BUNDLE_ID, APPLE_SERVICES_ID])(
        'is revoked for the client %s at account deletion',
        async (aud) => {
            const user = await signInWithApple({ aud });

            await user.requestBody('delete', '/me');

            expect(provider.revokeRequests).toEqual([
                {
                    token: 'apple-refresh-token',
                    token_type_hint: 'refresh_token',
                    client_id: aud,
                    client_secret: expect.any(String),
                },
            ]);
        },
    );

    it('is requested with an ES256 client secret', async () => {
        await signInWithApple();

        const secret = await jwtVerify(
            provider.tokenRequests[0].client_secret,
            createPublicKey(APPLE_PRIVATE_KEY),
        );

        expect(secret).toMatchObject({
            protectedHeader: { alg: 'ES256', kid: 'apple-key' },
            payload: {
                iss: 'apple-team',
                sub: APPLE_BUNDLE_ID,
                aud: 'https://appleid.apple.com',
                exp: expect.any(Number),
            },
        });
    });

    it.each([
        [APPLE_BUNDLE_ID, undefined],
        [APPLE_SERVICES_ID, 'https://api.munan.test/auth/apple/callback'],
    ])(
        'is requested for %s with the redirect URI %s',
        async (aud, expected) => {
            await signInWithApple({ aud });

            expect(provider.tokenRequests[0].redirect_uri).toBe(expected);
        },
    );

    it('is stored as a JWE', async () => {
        await signInWithApple();

        const [{ token }] = await server.runQuery(
            'select encrypted_apple_token as token from users',
        );

        expect(token).toMatch(/^[\w-]+\.\.[\w-]+\.[\w-]+\.[\w-]+$/);
    });

    it('survives a later sign-in whose code exchange fails', async () => {
        await signInWithApple();
        const user = await signInWithApple({ authorizationCode: 'expired' });

        await user.requestBody('delete', '/me');

        expect(provider.revokeRequests).toMatchObject([
            { token: 'apple-refresh-token' },
        ]);
    });

    it('does not block deletion while Apple is unavailable', async () => {
        const user = await signInWithApple();
        provider.isAvailable = false;

        await user.requestBody('delete', '/me');

        expect(await server.runQuery('select from users')).toEqual([]);
    });
});
