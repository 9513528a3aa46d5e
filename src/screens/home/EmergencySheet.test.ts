import { en } from '@/src/i18n/en';
import { advanceTime } from '@/test/clock';
import {
    emitReconnect,
    getPendingNotificationIds,
    reopenApp,
    services,
    setAppState,
} from '@/test/device';
import {
    buildAlertedUser,
    buildCheckedInUser,
    buildEmergencyUser,
    buildNewUser,
    buildPausedUser,
    buildRelatives,
} from '@/test/factories';
import {
    getRequests,
    mockErrorResponse,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { pressButton, queryButton, queryHeading } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const TEXT_RELATIVES = 'Text my relatives now';

async function openSheet(account = {}) {
    await renderApp(account);
    await pressButton('Get help');
}

async function textRelatives() {
    await pressButton(TEXT_RELATIVES);
    await advanceTime(5000);
}

beforeEach(() => {
    mockUserResponse('POST /alerts', buildEmergencyUser());
});

describe('the countdown', () => {
    beforeEach(async () => {
        await openSheet();
        await pressButton(TEXT_RELATIVES);
    });

    it('sends one request after 5 seconds', async () => {
        await advanceTime(4999);
        expect(getRequests('POST /alerts')).toHaveLength(0);

        await advanceTime(1);
        expect(getRequests('POST /alerts')).toHaveLength(1);
    });

    it('shows the remaining seconds', async () => {
        await advanceTime(2000);

        expect(
            screen.getByText('3', { includeHiddenElements: true }),
        ).toBeOnTheScreen();
    });

    it('sends nothing when it is cancelled', async () => {
        await advanceTime(4000);

        await pressButton('Cancel');
        await advanceTime(10_000);
        await setAppState('background');

        expect(getRequests('POST /alerts')).toEqual([]);
    });

    it('sends at once when the user leaves the app', async () => {
        await setAppState('background');

        expect(getRequests('POST /alerts')).toHaveLength(1);
    });

    it('does not send again when the user returns', async () => {
        await reopenApp();

        await advanceTime(6000);

        expect(getRequests('POST /alerts')).toHaveLength(1);
    });

    it('can still be cancelled while a system overlay makes the app inactive', async () => {
        await setAppState('inactive');

        expect(queryButton('Cancel')).toBeOnTheScreen();
        expect(getRequests('POST /alerts')).toEqual([]);
    });
});

describe('an emergency', () => {
    it('leaves no failure notification once it is sent', async () => {
        await openSheet();

        await textRelatives();

        expect(services.notificationScheduler.pendingNotifications).toEqual([]);
    });

    it.each([
        ['before the first check-in', buildNewUser()],
        ['during a pause', buildPausedUser()],
        ['during an alert', buildAlertedUser()],
    ])('can be opened %s', async (_description, user) => {
        await openSheet({ user });

        await textRelatives();

        expect(screen.getByText('Help requested')).toBeOnTheScreen();
    });

    it('leaves Home with the state of each text and Call 119', async () => {
        await openSheet();

        await textRelatives();

        expect(
            queryHeading('Confirm only once you are safe'),
        ).toBeOnTheScreen();
        expect(screen.getByText('Sending')).toBeOnTheScreen();
        expect(queryButton('Call 119')).toBeOnTheScreen();
    });

    it('offers the SMS composer for the relatives whose text is not sent yet', async () => {
        await openSheet();
        await textRelatives();

        await pressButton(en.emergency.compose);

        expect(services.systemActions.openSmsComposer).toHaveBeenCalledWith(
            ['+821012345678'],
            en.emergency.composedText,
        );
    });

    it('cancels the reminders', async () => {
        await openSheet();

        await textRelatives();

        expect(getPendingNotificationIds()).toEqual([]);
    });

    it('is not resolved by a tap that was queued before it', async () => {
        await renderApp();
        mockErrorResponse('POST /checkins', 503);
        await pressButton('Confirm');
        await pressButton('Get help');
        await textRelatives();
        mockUserResponse('POST /checkins', buildCheckedInUser());

        await emitReconnect();

        expect(screen.getByText('Help requested')).toBeOnTheScreen();
    });
});

describe('Get help without a network', () => {
    beforeEach(async () => {
        await openSheet({ relatives: buildRelatives(2) });
        setNetworkAvailable(false);
        await advanceTime(3000);
    });

    it('says so before the user tries', () => {
        expect(screen.getByText(en.emergency.offline)).toBeOnTheScreen();
    });

    it('reports that the text did not go out', async () => {
        await textRelatives();

        expect(screen.getByText(en.emergency.failed)).toBeOnTheScreen();
    });

    it('offers the phone’s SMS composer with every relative’s number', async () => {
        await textRelatives();

        await pressButton(en.emergency.compose);

        expect(services.systemActions.openSmsComposer).toHaveBeenCalledWith(
            ['+821012345678', '+821022223333'],
            en.emergency.composedText,
        );
    });

    it('notifies a user who has left the app that the text did not go out', async () => {
        await pressButton(TEXT_RELATIVES);

        await setAppState('background');

        expect(
            services.notificationScheduler.pendingNotifications,
        ).toContainEqual(
            expect.objectContaining({ body: en.emergency.failed }),
        );
    });

    it('does not send the request later', async () => {
        await textRelatives();
        setNetworkAvailable(true);

        await emitReconnect();
        await advanceTime(10_000);

        expect(getRequests('POST /alerts')).toHaveLength(1);
    });

    it('can call 119', async () => {
        await pressButton('Call 119');

        expect(services.systemActions.openDialer).toHaveBeenCalledWith('119');
    });
});

describe('Get help without relatives', () => {
    beforeEach(() => openSheet({ relatives: [] }));

    it('says that nobody can be texted', () => {
        expect(screen.getByText(en.emergency.noRelatives)).toBeOnTheScreen();
        expect(queryButton(TEXT_RELATIVES)).toBeNull();
    });

    it('can call 119', async () => {
        await pressButton('Call 119');

        expect(services.systemActions.openDialer).toHaveBeenCalledWith('119');
    });

    it('asks the user to dial when the phone app does not open', async () => {
        services.systemActions.openDialer.mockRejectedValue(
            new Error('no dialer'),
        );

        await pressButton('Call 119');

        expect(screen.getByText(en.emergency.callFailed)).toBeOnTheScreen();
    });
});
