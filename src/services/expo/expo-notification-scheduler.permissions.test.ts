import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    channels,
    nativeNotifications,
    resetNativeNotifications,
} from './test-support/fake-native-notifications';
import {
    AndroidImportance,
    AndroidNotificationVisibility,
} from 'expo-notifications';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const labels = {
    confirmAction: '잘 있어요',
    channelNames: {
        early_reminders: 'Early reminders',
        reminders: 'Reminders',
        alerts: 'Alerts',
    },
};
const scheduler = createExpoNotificationScheduler();

async function getNotificationPermission() {
    return (await scheduler.getPermissions()).notifications;
}

beforeEach(() => {
    resetNativeNotifications();
    nativeNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    nativeNotifications.getExactAlarmPermissionsAsync.mockResolvedValue(
        GRANTED,
    );
});

describeOnPlatform('ios', 'configure', () => {
    it('registers a Confirm action that opens the app', async () => {
        await scheduler.configure(labels);

        expect(
            nativeNotifications.setNotificationCategoryAsync,
        ).toHaveBeenCalledWith(
            'check_in',
            [
                {
                    identifier: 'confirm',
                    buttonTitle: '잘 있어요',
                    options: { opensAppToForeground: true },
                },
            ],
            undefined,
        );
    });
});

describeOnPlatform('android', 'configure', () => {
    it('registers a Confirm action that does not open the app', async () => {
        await scheduler.configure(labels);

        expect(
            nativeNotifications.setNotificationCategoryAsync,
        ).toHaveBeenCalledWith(
            'check_in',
            [
                {
                    identifier: 'confirm',
                    buttonTitle: '잘 있어요',
                    options: { opensAppToForeground: false },
                },
            ],
            undefined,
        );
    });

    it.each([
        ['early_reminders', AndroidImportance.LOW, false],
        ['reminders', AndroidImportance.HIGH, true],
        ['alerts', AndroidImportance.MAX, true],
    ] as const)(
        'creates the %s channel',
        async (channelId, importance, enableVibrate) => {
            await scheduler.configure(labels);

            expect(channels.get(channelId)).toEqual({
                name: labels.channelNames[channelId],
                importance,
                enableVibrate,
                lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
            });
        },
    );
});

describe('permissions', () => {
    it('reports granted permissions', async () => {
        await scheduler.configure(labels);

        expect(await scheduler.getPermissions()).toEqual({
            notifications: 'granted',
            canScheduleExactAlarms: true,
        });
    });

    it('reports denied when the system will not ask again', async () => {
        nativeNotifications.getPermissionsAsync.mockResolvedValue({
            status: 'denied',
            granted: false,
            canAskAgain: false,
        });

        expect(await getNotificationPermission()).toBe('denied');
    });

    it('requests the notification permission', async () => {
        await scheduler.requestNotificationPermission();

        expect(
            nativeNotifications.requestPermissionsAsync,
        ).toHaveBeenCalledTimes(1);
    });
});

describeOnPlatform('ios', 'permissions', () => {
    it('reports undetermined before the first request', async () => {
        nativeNotifications.getPermissionsAsync.mockResolvedValue({
            status: 'undetermined',
            granted: false,
            canAskAgain: true,
        });

        expect(await getNotificationPermission()).toBe('undetermined');
    });

    it('requests no exact alarm permission', async () => {
        await scheduler.requestExactAlarmPermission();

        expect(
            nativeNotifications.requestExactAlarmPermissionsAsync,
        ).not.toHaveBeenCalled();
    });
});

describeOnPlatform('android', 'permissions', () => {
    it('reports undetermined for the denied status that precedes the first request', async () => {
        nativeNotifications.getPermissionsAsync.mockResolvedValue({
            status: 'denied',
            granted: false,
            canAskAgain: true,
        });

        expect(await getNotificationPermission()).toBe('undetermined');
    });

    it('reports denied when notifications are off despite the permission', async () => {
        nativeNotifications.getPermissionsAsync.mockResolvedValue({
            ...GRANTED,
            status: 'denied',
        });

        expect(await getNotificationPermission()).toBe('denied');
    });

    it.each([
        ['denied', 'reminders'],
        ['denied', 'alerts'],
        ['granted', 'early_reminders'],
    ])(
        'reports %s when the %s channel is blocked',
        async (expected, channelId) => {
            channels.set(channelId, { importance: AndroidImportance.NONE });

            expect(await getNotificationPermission()).toBe(expected);
        },
    );

    it('reports that exact alarms are off', async () => {
        nativeNotifications.getExactAlarmPermissionsAsync.mockResolvedValue({
            status: 'denied',
            granted: false,
            canAskAgain: true,
        });

        expect(await scheduler.getPermissions()).toEqual({
            notifications: 'granted',
            canScheduleExactAlarms: false,
        });
    });

    it('requests the exact alarm permission', async () => {
        await scheduler.requestExactAlarmPermission();

        expect(
            nativeNotifications.requestExactAlarmPermissionsAsync,
        ).toHaveBeenCalledTimes(1);
    });
});
