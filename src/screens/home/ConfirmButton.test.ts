import { en } from '@/src/i18n/en';
import { advanceTime, buildInstant, setClockTime } from '@/test/clock';
import {
    buildAlertedUser,
    buildCheckedInUser,
    buildEmergencyUser,
    buildNewUser,
    buildPausedUser,
    buildRelative,
    buildUser,
} from '@/test/factories';
import {
    delayResponse,
    mockErrorResponse,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { pressButton } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

beforeEach(() => {
    mockUserResponse('POST /checkins', buildCheckedInUser());
});

describe('Confirm', () => {
    it.each([
        ['a new user', buildNewUser()],
        ['a running cycle', buildUser()],
        ['an alert', buildAlertedUser()],
        ['an emergency', buildEmergencyUser()],
        ['a pause', buildPausedUser()],
    ])(
        'starts a full cycle with one tap for %s',
        async (_description, user) => {
            await renderApp({ user });

            await pressButton('Confirm');

            expect(screen.getByText('3:00:00')).toBeOnTheScreen();
            expect(screen.getByText('OK')).toBeOnTheScreen();
        },
    );

    it('responds before any network reply, without signalling success', async () => {
        await renderApp();
        delayResponse('POST /checkins');

        await pressButton('Confirm');

        expect(screen.getByText(en.home.sending)).toBeOnTheScreen();
        expect(impactAsync).toHaveBeenCalledTimes(1);
        expect(notificationAsync).not.toHaveBeenCalled();
    });

    it('signals success once the check-in is recorded', async () => {
        await renderApp();

        await pressButton('Confirm');

        expect(screen.getByText('Confirmed')).toBeOnTheScreen();
        expect(notificationAsync).toHaveBeenCalledTimes(1);
    });

    it('stops showing "Confirmed" after 3 seconds', async () => {
        await renderApp();
        await pressButton('Confirm');

        await advanceTime(3000);

        expect(screen.queryByText('Confirmed')).toBeNull();
    });

    it('shows a toast instead of "will sync" when the server refuses the tap', async () => {
        await renderApp();
        mockErrorResponse('POST /checkins', 400);

        await pressButton('Confirm');

        expect(screen.getByText(en.home.checkInRefused)).toBeOnTheScreen();
        expect(screen.queryByText(/will sync/)).toBeNull();
    });

    it('does not ask for another tap when the server reports it as superseded', async () => {
        await renderApp();
        mockErrorResponse('POST /checkins', 409, {
            code: 'CHECK_IN_SUPERSEDED',
        });

        await pressButton('Confirm');

        expect(
            screen.getByText(en.errors.codes.CHECK_IN_SUPERSEDED),
        ).toBeOnTheScreen();
        expect(screen.queryByText(en.home.checkInRefused)).toBeNull();
    });

    it('shows "will sync" while a slow request is in flight', async () => {
        await renderApp();
        delayResponse('POST /checkins');
        await pressButton('Confirm');

        await advanceTime(2500);

        expect(screen.getByText(/will sync/)).toBeOnTheScreen();
    });
});

describe('Confirm without a network', () => {
    async function confirmOffline(relatives = [buildRelative()]) {
        await renderApp({ relatives });
        setNetworkAvailable(false);
        await pressButton('Confirm');
    }

    it('shows "will sync" and keeps the old countdown', async () => {
        await confirmOffline();

        expect(screen.getByText(/will sync/)).toBeOnTheScreen();
        expect(screen.getByText('2:00:00')).toBeOnTheScreen();
        expect(screen.queryByText('Confirmed')).toBeNull();
    });

    it('still shows "will sync" after a restart', async () => {
        await confirmOffline();

        await restartApp();

        expect(screen.getByText(/will sync/)).toBeOnTheScreen();
    });

    it('says when relatives are texted if the phone stays offline', async () => {
        await confirmOffline();

        expect(screen.getByText(/stays offline.* 4:30 PM/)).toBeOnTheScreen();
    });

    it('says after the alert time that relatives may have been texted', async () => {
        await confirmOffline();

        await setClockTime(buildInstant('16:30'));

        expect(
            screen.getByText(/relatives may have been texted at 4:30 PM/),
        ).toBeOnTheScreen();
    });

    it('mentions no text when there is no relative', async () => {
        await confirmOffline([]);

        expect(screen.getByText(en.home.queuedMessage)).toBeOnTheScreen();
    });
});
