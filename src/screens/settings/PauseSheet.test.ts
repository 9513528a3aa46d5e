import { en } from '@/src/i18n/en';
import { buildInstant } from '@/test/clock';
import { getPendingNotificationIds } from '@/test/device';
import {
    buildTimedPauseUser,
    CURRENT_NOTIFICATION_IDS,
} from '@/test/factories';
import {
    getRequestBodies,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import {
    openTab,
    pressButton,
    queryHeading,
    selectOption,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
    await renderApp();
    mockUserResponse('PUT /me/pause', buildTimedPauseUser());
    await openTab('Settings');
    await pressButton(/^Pause/);
});

describe('a pause', () => {
    it.each([
        ['1 day', buildInstant('14:00', 9)],
        ['3 days', buildInstant('14:00', 11)],
        ['7 days', buildInstant('14:00', 15)],
        ['14 days', buildInstant('14:00', 22)],
        [en.pause.untilConfirm, null],
    ])('with the option "%s" sends resumeAt %s', async (label, resumeAt) => {
        await selectOption(label);

        await pressButton('Pause');

        expect(getRequestBodies('PUT /me/pause')).toEqual([{ resumeAt }]);
    });

    it('says beforehand until when nobody is alerted', async () => {
        await selectOption('3 days');

        expect(
            screen.getByText(/^Nobody will be alerted until 2:00 PM on Jan 11/),
        ).toBeOnTheScreen();
    });

    it('leads to the paused Home', async () => {
        await pressButton('Pause');

        expect(queryHeading('Nobody will be alerted')).toBeOnTheScreen();
    });

    it('replaces the reminders with those that follow it', async () => {
        await pressButton('Pause');

        expect(getPendingNotificationIds()).toEqual([
            'resumed_14:00',
            'reminder_1h_16:00',
        ]);
    });

    it('keeps the reminders and explains a failure', async () => {
        setNetworkAvailable(false);

        await pressButton('Pause');

        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });
});
