import { en } from '@/src/i18n/en';
import { getPendingNotificationIds, services } from '@/test/device';
import {
    buildCheckedInUser,
    buildPausedUser,
    CREDENTIAL,
    OTHER_SESSION,
    SESSION,
} from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockResponse,
    mockUserResponse,
} from '@/test/http-mock';
import {
    openTab,
    pressButton,
    queryButton,
    queryHeading,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const SIGN_OUT_ROUTE = 'DELETE /devices/device-1';

async function openSheet() {
    mockResponse(SIGN_OUT_ROUTE);
    await openTab('Settings');
    await pressButton('Sign out');
}

describe('sign-out with a running timer', () => {
    beforeEach(async () => {
        await renderApp();
        await openSheet();
    });

    it('warns first that the timer keeps running', () => {
        expect(screen.getByText(en.signOut.warning)).toBeOnTheScreen();
        expect(getRequests(SIGN_OUT_ROUTE)).toEqual([]);
    });

    it('ends the session on the server and on the device', async () => {
        await pressButton('Sign out');

        expect(getRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
        expect(await services.tokenStorage.readSession()).toBeNull();
    });

    it('clears the notifications', async () => {
        await pressButton('Sign out');

        expect(getPendingNotificationIds()).toEqual([]);
    });

    it('shows the next account nothing of the previous one', async () => {
        await pressButton('Sign out');
        services.identityProvider.signIn.mockResolvedValue(CREDENTIAL);
        mockResponse('POST /auth/google', OTHER_SESSION);
        mockResponse('PATCH /devices/device-2');
        delayResponse('GET /me');
        delayResponse('GET /relatives');

        await pressButton(en.signIn.google);

        expect(queryHeading(en.common.loading)).toBeOnTheScreen();
    });

    it('can pause the timer first', async () => {
        mockUserResponse('PUT /me/pause', buildPausedUser());

        await pressButton(en.signOut.pauseAndSignOut);

        expect(getRequestBodies('PUT /me/pause')).toEqual([{ resumeAt: null }]);
        expect(queryButton(en.signIn.google)).toBeOnTheScreen();
    });

    it('keeps the session when the pause fails', async () => {
        mockErrorResponse('PUT /me/pause', 500);

        await pressButton(en.signOut.pauseAndSignOut);

        expect(screen.getByText(en.errors.unknown)).toBeOnTheScreen();
        expect(await services.tokenStorage.readSession()).toEqual(SESSION);
    });
});

describe('sign-out', () => {
    it('offers no pause when the timer is not running', async () => {
        await renderApp({ user: buildPausedUser() });

        await openSheet();

        expect(queryButton(en.signOut.pauseAndSignOut)).toBeNull();
    });

    it('sends a queued tap first', async () => {
        await renderApp();
        mockErrorResponse('POST /checkins', 503);
        await pressButton('Confirm');
        mockUserResponse('POST /checkins', buildCheckedInUser());
        await openSheet();

        await pressButton('Sign out');

        expect(getRequests('POST /checkins')).toHaveLength(2);
    });
});
