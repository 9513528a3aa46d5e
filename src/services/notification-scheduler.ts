export type ChannelId = 'early_reminders' | 'reminders' | 'alerts';

export interface LocalNotification {
    id: string;
    title: string;
    body: string;
    channelId: ChannelId;
    hasConfirmAction: boolean;
    /** Epoch milliseconds on the device clock. A past value fires at once. */
    triggerAtMs: number;
}

/** Localized texts that the operating system stores. */
export interface NotificationLabels {
    confirmAction: string;
    channelNames: Record<ChannelId, string>;
}

export interface NotificationPermissions {
    /** `denied` means that only the system settings can grant it. */
    notifications: 'granted' | 'denied' | 'undetermined';
    /** Always true on platforms without an exact alarm permission. */
    canScheduleExactAlarms: boolean;
}

export interface NotificationScheduler {
    /** Creates the channels and the Confirm category. Precedes other calls. */
    configure(labels: NotificationLabels): Promise<void>;
    /** Replaces a pending notification with the same id. */
    schedule(notification: LocalNotification): Promise<void>;
    /** Leaves exactly `notifications` pending. */
    replaceSchedule(notifications: LocalNotification[]): Promise<void>;
    /** Removes a notification, whether it is pending or presented. */
    remove(notificationId: string): Promise<void>;
    /** Removes every presented notification. */
    dismissAll(): Promise<void>;
    getPermissions(): Promise<NotificationPermissions>;
    requestNotificationPermission(): Promise<void>;
    requestExactAlarmPermission(): Promise<void>;
}
