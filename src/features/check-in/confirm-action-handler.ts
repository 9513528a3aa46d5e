import { restoreSession } from '@/src/features/auth/session';
import { buildFailureNotification } from '@/src/features/notifications/local-notifications';
import { syncNotifications } from '@/src/features/notifications/notification-sync';
import { i18n } from '@/src/i18n/i18n';
import type { LocalNotification } from '@/src/services/notification-scheduler';
import type { ConfirmAction } from '@/src/services/push-gateway';
import type { Services } from '@/src/services/services';
import { useAuthStore } from '@/src/stores/auth-store';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';
import { Mutex } from 'async-mutex';
import { enqueueCheckIn, flushCheckInQueue } from './check-in-queue';

const FAILURE_NOTIFICATION_ID = 'check_in_failed';

// A duplicate delivery waits for the first, which keeps its task alive.
const actionMutex = new Mutex();

function buildCheckInFailureNotification(): LocalNotification {
    return buildFailureNotification({
        id: FAILURE_NOTIFICATION_ID,
        title: i18n.t('notifications.failureTitle'),
        body: i18n.t('notifications.failureBody'),
    });
}

/** Checks in from a notification's Confirm button. Needs no React tree. */
export function handleConfirmAction(
    services: Services,
    { notificationId }: ConfirmAction,
): Promise<void> {
    const scheduler = services.notificationScheduler;
    return actionMutex.runExclusive(async () => {
        await restoreSession(services);
        const { lastActionNotificationId, lastRecordedAtMs } =
            useCheckInQueueStore.getState();
        if (notificationId === lastActionNotificationId) {
            return;
        }

        await Promise.allSettled([
            scheduler.schedule(buildCheckInFailureNotification()),
            scheduler.remove(notificationId),
        ]);
        if (useAuthStore.getState().status === 'signed_out') {
            return;
        }
        await enqueueCheckIn('notification');
        useCheckInQueueStore.setState({
            lastActionNotificationId: notificationId,
        });
        await flushCheckInQueue();
        // A 401 has ended the session and cleared every notification.
        if (useAuthStore.getState().status === 'signed_out') {
            await scheduler.schedule(buildCheckInFailureNotification());
            return;
        }

        const isRecorded =
            useCheckInQueueStore.getState().lastRecordedAtMs !==
            lastRecordedAtMs;
        if (isRecorded) {
            await scheduler.remove(FAILURE_NOTIFICATION_ID);
            await syncNotifications(scheduler);
        }
    });
}
