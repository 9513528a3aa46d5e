import { queryClient, queryKeys } from '@/src/api/query-client';
import { getCachedUser } from '@/src/features/user/user-cache';
import type {
    LocalNotification,
    NotificationScheduler,
} from '@/src/services/notification-scheduler';
import type { Unsubscribe } from '@/src/services/push-gateway';
import { useAuthStore } from '@/src/stores/auth-store';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';
import { useNotificationStore } from '@/src/stores/notification-store';
import { focusManager, matchQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import {
    buildLocalNotifications,
    getNotificationLabels,
} from './local-notifications';

// Covers the error of the clock offset.
const DUE_TOLERANCE_MS = 10_000;

const schedulerMutex = new Mutex();

/**
 * The server stops listing a notification once it is due. That is no change:
 * rescheduling for it would cancel an alarm that is about to fire.
 */
function hasScheduleChanged(notifications: LocalNotification[]): boolean {
    const listedIds = new Set(notifications.map(({ id }) => id));
    const expectedNotifications = useNotificationStore
        .getState()
        .scheduledNotifications.filter(
            ({ id, triggerAtMs }) =>
                listedIds.has(id) ||
                triggerAtMs > Date.now() + DUE_TOLERANCE_MS,
        );
    return (
        JSON.stringify(notifications) !== JSON.stringify(expectedNotifications)
    );
}

/** Notification ids are unique to their cycle. */
function hasCycleChanged(notifications: LocalNotification[]): boolean {
    const { scheduledNotifications } = useNotificationStore.getState();
    const scheduledIds = new Set(scheduledNotifications.map(({ id }) => id));
    return !notifications.some(({ id }) => scheduledIds.has(id));
}

/**
 * Schedules the cached user's notifications on this device. `isForced` does so
 * for an unchanged schedule too, in case the operating system dropped it.
 */
export function syncNotifications(
    scheduler: NotificationScheduler,
    { isForced }: { isForced: boolean } = { isForced: false },
): Promise<void> {
    return schedulerMutex.runExclusive(async () => {
        const user = getCachedUser();
        if (!user || !useAuthStore.getState().session) {
            return;
        }
        // Rescheduling would remove "Open app to confirm" before it is read.
        if (
            useCheckInQueueStore.getState().queuedCheckIn &&
            !focusManager.isFocused()
        ) {
            return;
        }
        const notifications = buildLocalNotifications(user);
        if (!isForced && !hasScheduleChanged(notifications)) {
            return;
        }
        await scheduler.configure(getNotificationLabels());
        // An outdated cache still lists notifications that have already fired.
        const futureNotifications = notifications.filter(
            ({ triggerAtMs }) => triggerAtMs > Date.now(),
        );
        const isNothingDue =
            (user.status === 'ok' || user.status === 'paused') &&
            futureNotifications.length === notifications.length;
        // Presented notifications belong to a cycle that has ended.
        if (isNothingDue && (isForced || hasCycleChanged(notifications))) {
            await scheduler.dismissAll();
        }
        await scheduler.replaceSchedule(futureNotifications);
        useNotificationStore.setState({
            scheduledNotifications: notifications,
        });
    });
}

/**
 * Syncs after each user response, which also retries a failed reschedule. It
 * needs no render, because a response can arrive after the app has left the
 * foreground.
 */
export function startNotificationSync(
    scheduler: NotificationScheduler,
): Unsubscribe {
    function requestSync(): void {
        void Promise.allSettled([syncNotifications(scheduler)]);
    }

    const unsubscribeFromCache = queryClient
        .getQueryCache()
        .subscribe((event) => {
            if (
                event.type === 'updated' &&
                event.action.type === 'success' &&
                matchQuery({ queryKey: queryKeys.user }, event.query)
            ) {
                requestSync();
            }
        });
    // A check-in's response is cached while its tap still blocks the sync.
    const unsubscribeFromQueue = useCheckInQueueStore.subscribe(
        (state, previousState) => {
            if (state.lastRecordedAtMs !== previousState.lastRecordedAtMs) {
                requestSync();
            }
        },
    );
    return () => {
        unsubscribeFromCache();
        unsubscribeFromQueue();
    };
}

export function clearNotifications(
    scheduler: NotificationScheduler,
): Promise<void> {
    return schedulerMutex.runExclusive(async () => {
        await scheduler.replaceSchedule([]);
        await scheduler.dismissAll();
        useNotificationStore.setState({ scheduledNotifications: [] });
    });
}
