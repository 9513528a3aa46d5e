import { getPendingNotificationIds, reopenApp, services } from '@/test/device';
import { CURRENT_NOTIFICATION_IDS } from '@/test/factories';
import { getRequestBodies, getRequests } from '@/test/http-mock';
import { renderApp } from '@/test/render-app';

const DEVICE_ROUTE = 'PATCH /devices/device-1';

describe('push registration', () => {
    it('uploads the push token at launch', async () => {
        await renderApp();

        expect(getRequestBodies(DEVICE_ROUTE)).toEqual([
            { pushToken: 'fake-push-token' },
        ]);
    });

    it('uploads nothing when the device has no push token', async () => {
        jest.spyOn(services.pushGateway, 'register').mockResolvedValue(null);

        await renderApp();

        expect(getRequests(DEVICE_ROUTE)).toEqual([]);
    });

    it('is repeated on a return to the foreground after a failure', async () => {
        jest.spyOn(services.pushGateway, 'register').mockRejectedValueOnce(
            new Error('no token'),
        );
        await renderApp();

        await reopenApp();

        expect(getRequests(DEVICE_ROUTE)).toHaveLength(1);
    });

    it('does not delay the reminders while the token request hangs', async () => {
        jest.spyOn(services.pushGateway, 'register').mockReturnValue(
            new Promise(() => {}),
        );

        await renderApp();

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });
});
