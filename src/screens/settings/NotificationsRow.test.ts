import { services } from '@/test/device';
import { openTab, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

describe('the notifications row', () => {
    it.each([
        ['granted', 'Notifications, Allowed'],
        ['denied', 'Notifications, Off'],
    ] as const)(
        'shows a %s permission and opens the system settings',
        async (notifications, expectedLabel) => {
            await services.notificationScheduler.setPermissions({
                notifications,
            });
            await renderApp();
            await openTab('Settings');

            await pressButton(expectedLabel);

            expect(services.systemActions.openSettings).toHaveBeenCalledTimes(
                1,
            );
        },
    );
});
