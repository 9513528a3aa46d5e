import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    getAuthorizationRequest,
    nativeAppleAuthentication,
    stubRedirect,
    visitAuthorizationUrl,
} from './test-support/fake-native-sign-in';
import { TEST_SETTINGS } from './test-support/test-settings';
import { hash } from 'node:crypto';
import { CodedError } from 'expo';
import { createExpoIdentityProvider } from './expo-identity-provider';

jest.mock('expo-crypto', () =>
    jest.requireActual('./test-support/fake-expo-crypto'),
);
jest.mock('@/src/api/generated/client', () => ({}));

const CALLBACK_URL = 'munan://auth/callback';
const identityProvider = createExpoIdentityProvider(TEST_SETTINGS);

describeOnPlatform('ios', 'Apple sign-in', () => {
    const { requestAsync } = nativeAppleAuthentication;

    beforeEach(() => {
        requestAsync.mockResolvedValue({
            user: 'subject',
            identityToken: 'id-token',
            authorizationCode: 'code',
        });
    });

    it('returns the ID token and the authorization code', async () => {
        expect(await identityProvider.signIn('apple')).toEqual({
            idToken: 'id-token',
            authorizationCode: 'code',
            nonce: expect.any(String),
            platform: 'ios',
        });
    });

    it('sends Apple the hashed nonce and no scope', async () => {
        const credential = await identityProvider.signIn('apple');

        expect(requestAsync).toHaveBeenCalledWith({
            nonce: hash('sha256', credential!.nonce, 'hex'),
            requestedOperation: expect.any(Number),
        });
    });

    it('returns null when the user cancels', async () => {
        requestAsync.mockRejectedValue(
            new CodedError('ERR_REQUEST_CANCELED', 'The user canceled'),
        );

        expect(await identityProvider.signIn('apple')).toBeNull();
    });

    it('rejects with any other error', async () => {
        const error = new CodedError(
            'ERR_REQUEST_FAILED',
            'The attempt failed',
        );
        requestAsync.mockRejectedValue(error);

        await expect(identityProvider.signIn('apple')).rejects.toBe(error);
    });
});

describeOnPlatform('android', 'Apple sign-in', () => {
    beforeEach(() => {
        stubRedirect(CALLBACK_URL, { code: 'code', id_token: 'id-token' });
    });

    it('returns the ID token and the authorization code', async () => {
        expect(await identityProvider.signIn('apple')).toEqual({
            idToken: 'id-token',
            authorizationCode: 'code',
            nonce: expect.any(String),
            platform: 'android',
        });
    });

    it('requests a form post to the callback route of the server', async () => {
        const credential = await identityProvider.signIn('apple');

        expect(getAuthorizationRequest()).toEqual({
            endpoint: 'https://appleid.apple.com/auth/authorize',
            client_id: TEST_SETTINGS.appleServicesId,
            redirect_uri: 'https://api.example.com/auth/apple/callback',
            response_type: 'code id_token',
            response_mode: 'form_post',
            nonce: hash('sha256', credential!.nonce, 'hex'),
            state: expect.any(String),
        });
    });

    it('returns null when the user closes the browser', async () => {
        visitAuthorizationUrl.mockReturnValue(null);

        expect(await identityProvider.signIn('apple')).toBeNull();
    });

    it('returns null when the user declines consent', async () => {
        stubRedirect(CALLBACK_URL, { error: 'user_cancelled_authorize' });

        expect(await identityProvider.signIn('apple')).toBeNull();
    });

    it('rejects a callback without an ID token', async () => {
        stubRedirect(CALLBACK_URL, { code: 'code' });

        await expect(identityProvider.signIn('apple')).rejects.toThrow(
            'Sign-in produced no id_token',
        );
    });
});
