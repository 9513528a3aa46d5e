import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    getAuthorizationRequest,
    stubRedirect,
    visitAuthorizationUrl,
} from './test-support/fake-native-sign-in';
import { TEST_SETTINGS } from './test-support/test-settings';
import { hash } from 'node:crypto';
import { Platform } from 'react-native';
import { exchangeGoogleCode } from '@/src/api/generated/client';
import { createExpoIdentityProvider } from './expo-identity-provider';

jest.mock('expo-crypto', () =>
    jest.requireActual('./test-support/fake-expo-crypto'),
);
jest.mock('@/src/api/generated/client', () => ({
    exchangeGoogleCode: jest.fn(),
}));

const IOS_REDIRECT_URI = 'com.googleusercontent.apps.1-ios:/oauthredirect';
const callbackUrl =
    Platform.OS === 'ios' ? IOS_REDIRECT_URI : 'munan://auth/callback';
const identityProvider = createExpoIdentityProvider(TEST_SETTINGS);
const fetchMock = jest.fn();

function stubTokenEndpoint(responseBody: object) {
    fetchMock.mockResolvedValue({
        headers: new Headers(),
        json: async () => responseBody,
    });
}

beforeEach(() => {
    globalThis.fetch = fetchMock;
    stubRedirect(callbackUrl, { code: '4/code' });
    stubTokenEndpoint({ access_token: 'access-token', id_token: 'id-token' });
    jest.mocked(exchangeGoogleCode).mockResolvedValue({ idToken: 'id-token' });
});

it('returns the ID token with the nonce and the platform', async () => {
    expect(await identityProvider.signIn('google')).toEqual({
        idToken: 'id-token',
        nonce: expect.any(String),
        platform: Platform.OS,
    });
});

it('sends Google the hex SHA-256 of the returned nonce', async () => {
    const credential = await identityProvider.signIn('google');

    expect(getAuthorizationRequest().nonce).toBe(
        hash('sha256', credential!.nonce, 'hex'),
    );
});

it('uses a new nonce for each attempt', async () => {
    const firstCredential = await identityProvider.signIn('google');
    const secondCredential = await identityProvider.signIn('google');

    expect(secondCredential?.nonce).not.toBe(firstCredential?.nonce);
});

it('requests a code with PKCE and only the openid scope', async () => {
    await identityProvider.signIn('google');

    expect(getAuthorizationRequest()).toMatchObject({
        endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
        response_type: 'code',
        code_challenge_method: 'S256',
        scope: 'openid',
    });
});

it('returns null when the user closes the browser', async () => {
    visitAuthorizationUrl.mockReturnValue(null);

    expect(await identityProvider.signIn('google')).toBeNull();
});

it('returns null when the user declines consent', async () => {
    stubRedirect(callbackUrl, { error: 'access_denied' });

    expect(await identityProvider.signIn('google')).toBeNull();
});

it('rejects with the error code of the provider', async () => {
    stubRedirect(callbackUrl, { error: 'server_error' });

    await expect(identityProvider.signIn('google')).rejects.toThrow(
        'Authorization failed with error code server_error',
    );
});

it('rejects a callback with the state of another request', async () => {
    stubRedirect(callbackUrl, { code: '4/code', state: 'other-state' });

    await expect(identityProvider.signIn('google')).rejects.toThrow(
        'Authorization failed with error code state_mismatch',
    );
});

it('rejects a callback without a code', async () => {
    stubRedirect(callbackUrl, {});

    await expect(identityProvider.signIn('google')).rejects.toThrow(
        'Sign-in produced no code',
    );
});

describeOnPlatform('ios', 'Google sign-in', () => {
    it('uses the iOS client and its reversed id as the redirect scheme', async () => {
        await identityProvider.signIn('google');

        expect(getAuthorizationRequest()).toMatchObject({
            client_id: TEST_SETTINGS.googleIosClientId,
            redirect_uri: IOS_REDIRECT_URI,
        });
    });

    it('exchanges the code and its PKCE verifier with Google', async () => {
        await identityProvider.signIn('google');

        const [url, { body }] = fetchMock.mock.lastCall;
        const { code_verifier: codeVerifier, ...fields } = Object.fromEntries(
            new URLSearchParams(body),
        );
        expect(url).toBe('https://oauth2.googleapis.com/token');
        expect(fields).toEqual({
            grant_type: 'authorization_code',
            code: '4/code',
            client_id: TEST_SETTINGS.googleIosClientId,
            redirect_uri: IOS_REDIRECT_URI,
        });
        expect(hash('sha256', codeVerifier!, 'base64url')).toBe(
            getAuthorizationRequest().code_challenge,
        );
    });

    it('rejects when Google refuses the code', async () => {
        stubTokenEndpoint({ error: 'invalid_grant' });

        await expect(identityProvider.signIn('google')).rejects.toMatchObject({
            code: 'invalid_grant',
        });
    });
});

describeOnPlatform('android', 'Google sign-in', () => {
    it('uses the Web client and the callback route of the server', async () => {
        await identityProvider.signIn('google');

        expect(getAuthorizationRequest()).toMatchObject({
            client_id: TEST_SETTINGS.googleWebClientId,
            redirect_uri: 'https://api.example.com/auth/google/callback',
        });
    });

    it('exchanges the code and its PKCE verifier with the server', async () => {
        await identityProvider.signIn('google');

        const [{ code, codeVerifier }] =
            jest.mocked(exchangeGoogleCode).mock.lastCall!;
        expect(code).toBe('4/code');
        expect(hash('sha256', codeVerifier, 'base64url')).toBe(
            getAuthorizationRequest().code_challenge,
        );
    });
});
