import { submitButtonCheckIn } from '@/src/features/check-in/check-in-queue';
import { pauseCheckIns } from '@/src/features/settings/pause';
import { restartHeadlessApp, startHeadlessApp } from '@/test/app-process';
import { buildInstant, runAndFlush, setClockTime } from '@/test/clock';
import {
    getPendingNotificationIds,
    services,
    setDeviceLanguage,
} from '@/test/device';
import {
    buildAlertedUser,
    buildCheckedInUser,
    buildNotification,
    buildPausedUser,
    buildTimedPauseUser,
    buildUser,
    CURRENT_NOTIFICATION_IDS,
    NEXT_NOTIFICATION_IDS,
} from '@/test/factories';
import {
    getRequests,
    mockUserResponse,
    setNetworkAvailable,
    skewDeviceClock,
} from '@/test/http-mock';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

function getFirstNotification() {
    return services.notificationScheduler.pendingNotifications[0];
}

describe('the local schedule', () => {
    it('has each notification that the server lists', async () => {
        await startHeadlessApp();

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('gives a reminder conditional text, clock times and the Confirm action', async () => {
        await startHeadlessApp();

        expect(getFirstNotification()).toEqual({
            id: 'reminder_1h_15:00',
            title: 'Are you doing well?',
            body: "If you haven't confirmed since 1:00\u00A0PM, please tap Confirm by 4:00\u00A0PM.",
            channelId: 'reminders',
            hasConfirmAction: true,
            triggerAtMs: Date.parse(buildInstant('15:00')),
        });
    });

    it('names days relative to the time at which a notification fires', async () => {
        await startHeadlessApp({
            user: buildUser({
                notifications: [buildNotification('alerted', '04:30', 9)],
            }),
        });

        expect(getFirstNotification()?.body).toContain(
            '1:00\u00A0PM yesterday',
        );
    });

    it('uses the language of the device', async () => {
        setDeviceLanguage('ko');

        await startHeadlessApp();

        expect(getFirstNotification()?.title).toBe('잘 지내고 계신가요?');
        expect(services.notificationScheduler.labels?.confirmAction).toBe(
            '잘 있어요',
        );
    });

    it.each([3, -3])(
        'fires on time when the device clock is %i hours wrong',
        async (skewHours) => {
            skewDeviceClock(hoursToMilliseconds(skewHours));

            await startHeadlessApp();

            expect(getFirstNotification()).toMatchObject({
                id: 'reminder_1h_15:00',
                triggerAtMs: Date.now() + hoursToMilliseconds(1),
            });
        },
    );

    it('starts at the end of a timed pause', async () => {
        await startHeadlessApp({ user: buildTimedPauseUser() });

        expect(
            services.notificationScheduler.pendingNotifications,
        ).toMatchObject([
            {
                title: 'Your pause has ended',
                triggerAtMs: Date.parse(buildInstant('14:00', 11)),
            },
            {
                title: 'Are you doing well?',
                triggerAtMs: Date.parse(buildInstant('16:00', 11)),
            },
        ]);
    });
});

describe('a response that arrives after the user has left the app', () => {
    beforeEach(() => startHeadlessApp());

    it('schedules the next cycle after a check-in', async () => {
        mockUserResponse('POST /checkins', buildCheckedInUser());

        await runAndFlush(submitButtonCheckIn);

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('cancels the reminders after a pause', async () => {
        mockUserResponse('PUT /me/pause', buildPausedUser());

        await runAndFlush(() => pauseCheckIns(null));

        expect(getPendingNotificationIds()).toEqual([]);
    });
});

describe('a background refresh', () => {
    beforeEach(() => startHeadlessApp());

    it('adopts a check-in from another device', async () => {
        await restartHeadlessApp();
        mockUserResponse('GET /me', buildCheckedInUser());

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('keeps the schedule without a network', async () => {
        await restartHeadlessApp();
        setNetworkAvailable(false);

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('keeps a due reminder that the operating system has not fired yet', async () => {
        await setClockTime(buildInstant('15:00'));
        mockUserResponse(
            'GET /me',
            buildUser({
                status: 'reminding',
                notifications: buildUser().notifications.slice(1),
            }),
        );

        await services.backgroundRefresh.runTask();

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('keeps a presented notification while the alert is open', async () => {
        services.notificationScheduler.presentedIds = ['alerted_13:30'];
        mockUserResponse('GET /me', buildAlertedUser());

        await services.backgroundRefresh.runTask();

        expect(services.notificationScheduler.presentedIds).toEqual([
            'alerted_13:30',
        ]);
    });

    it('corrects the trigger times after the device clock has changed', async () => {
        skewDeviceClock(hoursToMilliseconds(-3));

        await services.backgroundRefresh.runTask();

        expect(getFirstNotification()?.triggerAtMs).toBe(
            Date.parse(buildInstant('12:00')),
        );
    });

    it('keeps "Your pause has ended" presented when it corrects the trigger times', async () => {
        const pausedUser = buildTimedPauseUser();
        mockUserResponse('GET /me', pausedUser);
        await services.backgroundRefresh.runTask();
        await setClockTime(buildInstant('14:10', 11));
        services.notificationScheduler.presentedIds = ['resumed_14:00'];
        skewDeviceClock(5000);
        mockUserResponse('GET /me', {
            ...pausedUser,
            status: 'ok',
            resumeAt: null,
            notifications: pausedUser.notifications.slice(1),
        });

        await services.backgroundRefresh.runTask();

        expect(services.notificationScheduler.presentedIds).toEqual([
            'resumed_14:00',
        ]);
    });
});

describe('a push', () => {
    it('refetches the user and reschedules', async () => {
        await startHeadlessApp();
        mockUserResponse('GET /me', buildCheckedInUser());

        await services.pushGateway.emitPush();

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('sends no request when nobody is signed in', async () => {
        await startHeadlessApp({ isSignedIn: false });

        await services.pushGateway.emitPush();

        expect(getRequests('GET /me')).toEqual([]);
    });
});
