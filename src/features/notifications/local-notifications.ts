import { buildNotificationContent } from '@/server/src/push/notification-content';
import { formatDateTime } from '@/src/features/time/format-time';
import { convertToDeviceTimeMs } from '@/src/features/time/server-clock';
import type { User } from '@/src/features/user/user-cache';
import { getLocale, i18n } from '@/src/i18n/i18n';
import type {
    LocalNotification,
    NotificationLabels,
} from '@/src/services/notification-scheduler';

const FAILURE_NOTIFICATION_DELAY_MS = 20_000;

/** Converts the server's schedule to notifications on the device clock. */
export function buildLocalNotifications(user: User): LocalNotification[] {
    const { lastCheckInAt, deadlineAt, alertAt } = user;
    if (!lastCheckInAt || !deadlineAt || !alertAt) {
        return [];
    }
    return user.notifications.map(({ id, kind, scheduledAt }) => ({
        id,
        ...buildNotificationContent(kind, getLocale(), {
            lastCheckIn: formatDateTime(lastCheckInAt, scheduledAt),
            deadline: formatDateTime(deadlineAt, scheduledAt),
            alert: formatDateTime(alertAt, scheduledAt),
        }),
        hasConfirmAction: true,
        triggerAtMs: convertToDeviceTimeMs(scheduledAt),
    }));
}

/**
 * The process can be frozen during a request, so the caller schedules this
 * notification first and removes it on success.
 */
export function buildFailureNotification(
    content: Pick<LocalNotification, 'id' | 'title' | 'body'>,
): LocalNotification {
    return {
        ...content,
        channelId: 'alerts',
        hasConfirmAction: false,
        triggerAtMs: Date.now() + FAILURE_NOTIFICATION_DELAY_MS,
    };
}

export function getNotificationLabels(): NotificationLabels {
    return {
        confirmAction: i18n.t('home.confirm'),
        channelNames: i18n.t('notifications.channels', { returnObjects: true }),
    };
}
