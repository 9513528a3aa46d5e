import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

describe('sign-in callbacks', () => {
    it("forwards only Google's code and state to the app", async () => {
        const response = await server.api.get('/auth/google/callback').query({
            code: '4/a&b',
            state: 'xyz',
            redirect_uri: 'https://other.test',
        });

        expect(response.status).toBe(303);
        expect(response.headers.location).toBe(
            'munan://auth/callback?code=4%2Fa%26b&state=xyz',
        );
    });

    it('forwards a refusal', async () => {
        const response = await server.api.get(
            '/auth/google/callback?error=access_denied&state=xyz',
        );

        expect(response.headers.location).toBe(
            'munan://auth/callback?error=access_denied&state=xyz',
        );
    });

    it("forwards Apple's form post without its user details", async () => {
        const response = await server.api
            .post('/auth/apple/callback')
            .type('form')
            .send({
                code: 'abc',
                id_token: 'a.b.c',
                state: 'xyz',
                user: '{"name":"순자"}',
            });

        expect(response.status).toBe(303);
        expect(response.headers.location).toBe(
            'munan://auth/callback?code=abc&id_token=a.b.c&state=xyz',
        );
    });
});

describe('POST /auth/google/token', () => {
    function exchangeCode(code: string) {
        return server.api
            .post('/auth/google/token')
            .send({ code, codeVerifier: 'verifier' });
    }

    it('returns only the ID token', async () => {
        server.identityProvider.tokensByCode.set('valid', {
            id_token: 'a.b.c',
            access_token: 'secret',
        });

        const response = await exchangeCode('valid');

        expect(response.body).toEqual({ idToken: 'a.b.c' });
    });

    it('sends the PKCE verifier, the client secret and the callback URL', async () => {
        await exchangeCode('any');

        expect(server.identityProvider.tokenRequests).toEqual([
            {
                grant_type: 'authorization_code',
                code: 'any',
                code_verifier: 'verifier',
                client_id: 'google-web-client',
                client_secret: 'google-web-secret',
                redirect_uri: 'https://api.munan.test/auth/google/callback',
            },
        ]);
    });

    it('returns 401 for a code that Google refuses', async () => {
        expectError(
            await exchangeCode('expired'),
            401,
            'INVALID_AUTHORIZATION_CODE',
        );
    });

    it('returns 503 while Google is unavailable', async () => {
        server.identityProvider.isAvailable = false;

        expectError(await exchangeCode('any'), 503, 'PROVIDER_UNAVAILABLE');
    });
});

// No other test in this file signs in, so the key set is not cached.
describe('POST /auth/google', () => {
    it('returns 503 while the key set cannot be fetched', async () => {
        const credential = await server.identityProvider.issueIdToken(
            'google',
            { sub: 'sunja' },
        );
        server.identityProvider.isAvailable = false;

        const response = await server.api
            .post('/auth/google')
            .send({ ...credential, platform: 'android' });

        expectError(response, 503, 'PROVIDER_UNAVAILABLE');
    });
});
