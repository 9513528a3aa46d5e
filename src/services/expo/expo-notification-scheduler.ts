import {
    CHECK_IN_CATEGORY_ID,
    CONFIRM_ACTION_ID,
} from '@/server/src/push/notification-content';
import type {
    LocalNotification,
    NotificationLabels,
    NotificationPermissions,
    NotificationScheduler,
} from '@/src/services/notification-scheduler';
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
    createChannels,
    hasBlockedUrgentChannel,
    isUrgentChannel,
} from './notification-channels';

// Android drops a date trigger that is past when native code receives it. iOS
// truncates the date to whole seconds and then rejects a past one.
const MINIMUM_TRIGGER_DELAY_MS = 2_000;

async function configureNotifications(
    labels: NotificationLabels,
): Promise<void> {
    await createChannels(labels.channelNames);
    await Notifications.setNotificationCategoryAsync(CHECK_IN_CATEGORY_ID, [
        {
            identifier: CONFIRM_ACTION_ID,
            buttonTitle: labels.confirmAction,
            // A terminated iOS app runs no JavaScript for a background action.
            options: { opensAppToForeground: Platform.OS === 'ios' },
        },
    ]);
}

function buildContent(
    notification: LocalNotification,
): Notifications.NotificationContentInput {
    const isUrgent = isUrgentChannel(notification.channelId);
    return {
        title: notification.title,
        body: notification.body,
        sound: isUrgent,
        interruptionLevel: isUrgent ? 'timeSensitive' : 'passive',
        ...(notification.hasConfirmAction && {
            categoryIdentifier: CHECK_IN_CATEGORY_ID,
        }),
    };
}

async function scheduleNotification(
    notification: LocalNotification,
): Promise<void> {
    const { id, channelId, triggerAtMs } = notification;
    const request = { identifier: id, content: buildContent(notification) };

    if (triggerAtMs - Date.now() < MINIMUM_TRIGGER_DELAY_MS) {
        // On Android an immediate trigger leaves the pending alarm of `id` set.
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.scheduleNotificationAsync({
            ...request,
            trigger: { channelId },
        });
        return;
    }
    await Notifications.scheduleNotificationAsync({
        ...request,
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: triggerAtMs,
            channelId,
            // Android battery policies defer every alarm type but alarmClock.
            delivery: isUrgentChannel(channelId) ? 'alarmClock' : 'bestEffort',
        },
    });
}

/**
 * Schedules before it cancels, so that an interrupted call leaves outdated
 * notifications pending rather than none.
 */
async function replaceSchedule(
    notifications: LocalNotification[],
): Promise<void> {
    const previousRequests =
        await Notifications.getAllScheduledNotificationsAsync();
    for (const notification of notifications) {
        await scheduleNotification(notification);
    }
    const currentIds = new Set(notifications.map(({ id }) => id));
    for (const { identifier } of previousRequests) {
        if (!currentIds.has(identifier)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
}

async function removeNotification(notificationId: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(notificationId);
    await Notifications.dismissNotificationAsync(notificationId);
}

async function getNotificationPermission(): Promise<
    NotificationPermissions['notifications']
> {
    const { status, granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
    if (status === 'granted') {
        return (await hasBlockedUrgentChannel()) ? 'denied' : 'granted';
    }
    // Android 13+ reports the status `denied` before the first request, and
    // also when the permission is granted but notifications are turned off.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermissions(): Promise<NotificationPermissions> {
    const exactAlarmPermission =
        await Notifications.getExactAlarmPermissionsAsync();
    return {
        notifications: await getNotificationPermission(),
        canScheduleExactAlarms: exactAlarmPermission.granted,
    };
}

export function createExpoNotificationScheduler(): NotificationScheduler {
    // Interleaved calls could cancel each other's notifications.
    const mutex = new Mutex();

    return {
        configure: (labels) =>
            mutex.runExclusive(() => configureNotifications(labels)),
        schedule: (notification) =>
            mutex.runExclusive(() => scheduleNotification(notification)),
        replaceSchedule: (notifications) =>
            mutex.runExclusive(() => replaceSchedule(notifications)),
        remove: (notificationId) =>
            mutex.runExclusive(() => removeNotification(notificationId)),
        dismissAll: () =>
            mutex.runExclusive(() =>
                Notifications.dismissAllNotificationsAsync(),
            ),
        getPermissions,
        async requestNotificationPermission(): Promise<void> {
            await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
            });
        },
        async requestExactAlarmPermission(): Promise<void> {
            await Notifications.requestExactAlarmPermissionsAsync();
        },
    };
}
