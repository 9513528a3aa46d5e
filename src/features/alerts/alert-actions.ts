import {
    createEmergencyAlert,
    sendResolutionSms,
} from '@/src/api/generated/client';
import { discardQueuedCheckIn } from '@/src/features/check-in/check-in-queue';
import { buildFailureNotification } from '@/src/features/notifications/local-notifications';
import { mutateUser } from '@/src/features/user/user-cache';
import { i18n } from '@/src/i18n/i18n';
import type { NotificationScheduler } from '@/src/services/notification-scheduler';

export const EMERGENCY_PHONE_NUMBER = '119';

const FAILURE_NOTIFICATION_ID = 'emergency_failed';

export function removeFailureNotification(
    scheduler: NotificationScheduler,
): void {
    void Promise.allSettled([scheduler.remove(FAILURE_NOTIFICATION_ID)]);
}

/** Never queued: the caller offers other ways to get help when it rejects. */
export async function openEmergency(
    scheduler: NotificationScheduler,
): Promise<void> {
    // If the request fails, the tap must not postpone the missed alert.
    discardQueuedCheckIn();
    const failureNotification = buildFailureNotification({
        id: FAILURE_NOTIFICATION_ID,
        title: i18n.t('emergency.title'),
        body: i18n.t('emergency.failed'),
    });
    // The scheduler must neither delay the request nor make it fail.
    void Promise.allSettled([scheduler.schedule(failureNotification)]);
    await mutateUser(createEmergencyAlert);
    removeFailureNotification(scheduler);
}

export function requestResolutionSms(alertId: string): Promise<void> {
    return mutateUser(() => sendResolutionSms(alertId));
}
