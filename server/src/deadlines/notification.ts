export const NOTIFICATION_KINDS = [
    'reminder_24h',
    'reminder_6h',
    'reminder_1h',
    'overdue',
    'alerted',
    'no_relatives',
    'resumed',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** A notification as it is stored in the user's row. */
export interface ScheduledNotification {
    kind: Exclude<NotificationKind, 'no_relatives'>;
    scheduledAtMs: number;
}

/** A notification as a device receives it, from `GET /me` or as a push. */
export interface DeviceNotification {
    id: string;
    kind: NotificationKind;
    scheduledAt: Date;
}

export function buildDeviceNotification(
    notification: ScheduledNotification,
    cycleStartedAt: Date,
    hasRelatives: boolean,
): DeviceNotification {
    const kind =
        notification.kind === 'alerted' && !hasRelatives
            ? 'no_relatives'
            : notification.kind;
    return {
        id: `${cycleStartedAt.getTime()}_${kind}_${notification.scheduledAtMs}`,
        kind,
        scheduledAt: new Date(notification.scheduledAtMs),
    };
}
