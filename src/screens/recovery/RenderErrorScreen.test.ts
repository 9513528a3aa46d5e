import { en } from '@/src/i18n/en';
import { getPendingNotificationIds } from '@/test/device';
import {
    buildCheckedInUser,
    buildRelative,
    NEXT_NOTIFICATION_IDS,
} from '@/test/factories';
import { mockUserResponse, setNetworkAvailable } from '@/test/http-mock';
import {
    openTab,
    pressButton,
    queryButton,
    queryHeading,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
    // React reports the caught error on the console.
    jest.mocked(console.error).mockImplementation();
    // The list throws when it masks this number.
    await renderApp({ relatives: [buildRelative({ phone: 'invalid' })] });
    mockUserResponse('POST /checkins', buildCheckedInUser());
    await openTab('Relatives');
});

describe('a render error', () => {
    it('shows the recovery screen', () => {
        expect(queryHeading(en.recovery.title)).toBeOnTheScreen();
    });

    it('leaves Confirm and the reminders working', async () => {
        await pressButton('Confirm');

        expect(queryButton('Confirmed')).toBeOnTheScreen();
        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('shows "will sync" for a tap without a network', async () => {
        setNetworkAvailable(false);

        await pressButton('Confirm');

        expect(screen.getByText(/will sync/)).toBeOnTheScreen();
    });

    it('returns to Home with Try again', async () => {
        await pressButton(en.common.retry);

        expect(queryHeading('Confirm by 4:00 PM')).toBeOnTheScreen();
    });
});
