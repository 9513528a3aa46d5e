import { endSession } from '@/src/features/auth/session';
import { en } from '@/src/i18n/en';
import { restartHeadlessApp, startHeadlessApp } from '@/test/app-process';
import { runAndFlush } from '@/test/clock';
import {
    getPendingNotificationIds,
    lockKeychain,
    services,
} from '@/test/device';
import {
    buildCheckedInUser,
    buildNotification,
    buildUser,
    NEXT_NOTIFICATION_IDS,
} from '@/test/factories';
import {
    delayResponse,
    getRequests,
    mockErrorResponse,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';

const REMINDER_ID = 'reminder_1h_15:00';
const FAILURE_ID = 'check_in_failed';

function tapConfirmAction() {
    return services.pushGateway.emitAction(REMINDER_ID);
}

beforeEach(async () => {
    await startHeadlessApp();
    await restartHeadlessApp();
    mockUserResponse('POST /checkins', buildCheckedInUser());
});

describe('the Confirm action of a killed app', () => {
    it('posts one check-in', async () => {
        await tapConfirmAction();

        expect(getRequests('POST /checkins')).toMatchObject([
            {
                authorization: 'Bearer token-1',
                body: { deviceId: 'device-1', source: 'notification' },
            },
        ]);
    });

    it('leaves only the next cycle’s notifications pending', async () => {
        await tapConfirmAction();

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('dismisses the notifications of the cycle that ended', async () => {
        services.notificationScheduler.presentedIds = [
            REMINDER_ID,
            'overdue_16:00',
        ];

        await tapConfirmAction();

        expect(services.notificationScheduler.presentedIds).toEqual([]);
    });

    it('keeps the next cycle when the app is killed and then refreshed offline', async () => {
        await tapConfirmAction();
        await restartHeadlessApp();
        setNetworkAvailable(false);

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('posts again for another notification', async () => {
        await tapConfirmAction();

        await services.pushGateway.emitAction('reminder_1h_16:00');

        expect(getRequests('POST /checkins')).toHaveLength(2);
    });
});

describe('an action that is delivered twice', () => {
    it('posts once for concurrent deliveries', async () => {
        await Promise.all([tapConfirmAction(), tapConfirmAction()]);

        expect(getRequests('POST /checkins')).toHaveLength(1);
    });

    it('posts once across a restart', async () => {
        await tapConfirmAction();
        await restartHeadlessApp();

        await tapConfirmAction();

        expect(getRequests('POST /checkins')).toHaveLength(1);
        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });
});

describe('"Open app to confirm"', () => {
    it('is scheduled 20 seconds ahead before any response arrives', async () => {
        delayResponse('POST /checkins');

        await runAndFlush(() => void tapConfirmAction());

        expect(
            services.notificationScheduler.pendingNotifications,
        ).toContainEqual({
            id: FAILURE_ID,
            title: 'Open app to confirm',
            body: en.notifications.failureBody,
            channelId: 'alerts',
            hasConfirmAction: false,
            triggerAtMs: Date.now() + 20_000,
        });
    });

    it('stays pending without a network', async () => {
        setNetworkAvailable(false);

        await tapConfirmAction();

        expect(getPendingNotificationIds()).toEqual([
            'overdue_16:00',
            'alerted_16:30',
            FAILURE_ID,
        ]);
    });

    it.each([400, 401, 503])('stays pending after a %i', async (status) => {
        mockErrorResponse('POST /checkins', status);

        await tapConfirmAction();

        expect(getPendingNotificationIds()).toContain(FAILURE_ID);
    });

    it('stays pending when the keychain is unreadable', async () => {
        lockKeychain();

        await tapConfirmAction();

        expect(getPendingNotificationIds()).toContain(FAILURE_ID);
    });

    it('is the only result when nobody is signed in', async () => {
        await endSession(services);

        await tapConfirmAction();

        expect(getPendingNotificationIds()).toEqual([FAILURE_ID]);
        expect(getRequests('POST /checkins')).toEqual([]);
    });

    it('survives a background refresh that cannot send the tap', async () => {
        mockErrorResponse('POST /checkins', 503);
        await tapConfirmAction();
        mockUserResponse(
            'GET /me',
            buildUser({
                notifications: [buildNotification('no_relatives', '16:30')],
            }),
        );

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toContain(FAILURE_ID);
    });

    it('is removed by a background refresh that sends the tap', async () => {
        setNetworkAvailable(false);
        await tapConfirmAction();
        setNetworkAvailable(true);

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });
});
