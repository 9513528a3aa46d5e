import { en } from '@/src/i18n/en';
import type { NotificationPermissions } from '@/src/services/notification-scheduler';
import { getPendingNotificationIds, reopenApp, services } from '@/test/device';
import {
    buildCheckedInUser,
    buildNewUser,
    CURRENT_NOTIFICATION_IDS,
} from '@/test/factories';
import { mockUserResponse, setNetworkAvailable } from '@/test/http-mock';
import { pressButton, queryButton, queryHeading } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const OFF_BANNER = new RegExp(en.permissions.offTitle);
const INEXACT_BANNER = new RegExp(en.permissions.inexactTitle);

function setPermissions(permissions: Partial<NotificationPermissions>) {
    return services.notificationScheduler.setPermissions(permissions);
}

describe('a new user', () => {
    beforeEach(async () => {
        await setPermissions({
            notifications: 'undetermined',
            canScheduleExactAlarms: false,
        });
        await renderApp({ user: buildNewUser() });
        mockUserResponse('POST /checkins', buildCheckedInUser());
    });

    it('sees no prompt or banner before the first Confirm', () => {
        expect(queryHeading(en.permissions.notificationsTitle)).toBeNull();
        expect(queryButton(OFF_BANNER)).toBeNull();
    });

    it('is not asked while the first Confirm is queued', async () => {
        setNetworkAvailable(false);

        await pressButton('Confirm');

        expect(queryHeading(en.permissions.notificationsTitle)).toBeNull();
    });

    it('is given the reason after the first Confirm, before the system prompt', async () => {
        await pressButton('Confirm');

        expect(
            screen.getByText(en.permissions.notificationsMessage),
        ).toBeOnTheScreen();
        expect(
            await services.notificationScheduler.getPermissions(),
        ).toMatchObject({ notifications: 'undetermined' });
    });

    it('is asked for notifications and then for exact alarms', async () => {
        await pressButton('Confirm');

        await pressButton(en.permissions.allowNotifications);
        await pressButton(en.common.openSettings);

        expect(await services.notificationScheduler.getPermissions()).toEqual({
            notifications: 'granted',
            canScheduleExactAlarms: true,
        });
    });

    it('sees a banner instead of a second prompt after declining', async () => {
        await pressButton('Confirm');
        await pressButton(en.common.notNow);

        await restartApp();

        expect(queryHeading(en.permissions.notificationsTitle)).toBeNull();
        expect(queryButton(OFF_BANNER)).toBeOnTheScreen();
    });
});

describe('the banner for denied notifications', () => {
    it('opens the system settings', async () => {
        await setPermissions({ notifications: 'denied' });
        await renderApp();

        await pressButton(OFF_BANNER);

        expect(services.systemActions.openSettings).toHaveBeenCalledTimes(1);
    });

    it('appears on return when the permission was revoked', async () => {
        await renderApp();
        await setPermissions({ notifications: 'denied' });

        await reopenApp();

        expect(queryButton(OFF_BANNER)).toBeOnTheScreen();
    });

    it('disappears on return when the permission was granted', async () => {
        await setPermissions({ notifications: 'denied' });
        await renderApp();
        await setPermissions({ notifications: 'granted' });

        await reopenApp();

        expect(queryButton(OFF_BANNER)).toBeNull();
    });
});

describe('the banner for inexact alarms', () => {
    beforeEach(async () => {
        await setPermissions({ canScheduleExactAlarms: false });
        await renderApp();
        await pressButton(en.common.notNow);
    });

    it('requests the permission and disappears', async () => {
        await pressButton(INEXACT_BANNER);

        expect(queryButton(INEXACT_BANNER)).toBeNull();
    });

    it('reschedules the alarms once they can be exact', async () => {
        services.notificationScheduler.pendingNotifications = [];

        await pressButton(INEXACT_BANNER);

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });
});
