import { en } from '@/src/i18n/en';
import { services } from '@/test/device';
import { buildNewUser, CREDENTIAL, SESSION } from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    mockErrorResponse,
    mockResponse,
    setNetworkAvailable,
    WIFI_LOGIN_PAGE,
} from '@/test/http-mock';
import { pressButton, queryButton, queryHeading } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

beforeEach(async () => {
    await renderApp({ isSignedIn: false, user: buildNewUser(), relatives: [] });
    services.identityProvider.signIn.mockResolvedValue(CREDENTIAL);
    mockResponse('POST /auth/google', SESSION);
});

describe('sign-in', () => {
    it('leads a new user to Home, not to My info', async () => {
        await pressButton(en.signIn.google);

        expect(queryHeading('Tap Confirm to start')).toBeOnTheScreen();
    });

    it('exchanges the Google credential and stores the session', async () => {
        await pressButton(en.signIn.google);

        expect(services.identityProvider.signIn).toHaveBeenCalledWith('google');
        expect(getRequestBodies('POST /auth/google')).toEqual([CREDENTIAL]);
        expect(await services.tokenStorage.readSession()).toEqual(SESSION);
    });

    it('posts the Apple credential with its authorization code', async () => {
        const credential = { ...CREDENTIAL, authorizationCode: 'code' };
        services.identityProvider.signIn.mockResolvedValue(credential);
        mockResponse('POST /auth/apple', SESSION);

        // Apple's native button is not a Pressable.
        await fireEvent.press(
            screen.getByRole('button', { name: en.signIn.apple }),
        );

        expect(services.identityProvider.signIn).toHaveBeenCalledWith('apple');
        expect(getRequestBodies('POST /auth/apple')).toEqual([credential]);
    });

    it('shows a spinner and blocks the other provider while it is slow', async () => {
        delayResponse('POST /auth/google');

        await pressButton(en.signIn.google);

        expect(queryButton(en.signIn.google)).toBeBusy();
        expect(queryButton(en.signIn.apple)).toBeDisabled();
    });

    it('does not treat a cancelled prompt as an error', async () => {
        services.identityProvider.signIn.mockResolvedValue(null);

        await pressButton(en.signIn.google);

        expect(queryButton(en.signIn.google)).toBeEnabled();
        expect(queryButton(en.common.retry)).toBeNull();
    });

    it.each([
        [401, 'INVALID_ID_TOKEN'],
        [429, 'RATE_LIMITED'],
        [503, 'PROVIDER_UNAVAILABLE'],
    ] as const)('explains a %i %s in a toast', async (status, code) => {
        mockErrorResponse('POST /auth/google', status, { code });

        await pressButton(en.signIn.google);

        expect(screen.getByText(en.errors.codes[code])).toBeOnTheScreen();
    });

    it('offers a retry when the provider fails', async () => {
        services.identityProvider.signIn.mockRejectedValue(
            new Error('no browser'),
        );

        await pressButton(en.signIn.google);

        expect(queryButton(en.common.retry)).toBeOnTheScreen();
    });

    it('succeeds through the toast’s retry after a network error', async () => {
        setNetworkAvailable(false);
        await pressButton(en.signIn.google);
        setNetworkAvailable(true);

        await pressButton(en.common.retry);

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });

    it('does not store a Wi-Fi login page as a session', async () => {
        mockResponse('POST /auth/google', WIFI_LOGIN_PAGE);

        await pressButton(en.signIn.google);

        expect(await services.tokenStorage.readSession()).toBeNull();
    });
});
