import type {
    LocalNotification,
    NotificationLabels,
    NotificationPermissions,
    NotificationScheduler,
} from '@/src/services/notification-scheduler';
import AsyncStorage from '@react-native-async-storage/async-storage';

const PERMISSIONS_KEY = 'fake.notification-permissions';

/** Grants every request. Permissions survive a reload, as they do on a phone. */
export class FakeNotificationScheduler implements NotificationScheduler {
    labels: NotificationLabels | undefined;
    pendingNotifications: LocalNotification[] = [];
    presentedIds: string[] = [];

    async configure(labels: NotificationLabels): Promise<void> {
        this.labels = labels;
    }

    async schedule(notification: LocalNotification): Promise<void> {
        this.pendingNotifications = [
            ...this.pendingNotifications.filter(
                ({ id }) => id !== notification.id,
            ),
            notification,
        ];
    }

    async replaceSchedule(notifications: LocalNotification[]): Promise<void> {
        this.pendingNotifications = notifications;
    }

    async remove(notificationId: string): Promise<void> {
        this.pendingNotifications = this.pendingNotifications.filter(
            ({ id }) => id !== notificationId,
        );
        this.presentedIds = this.presentedIds.filter(
            (id) => id !== notificationId,
        );
    }

    async dismissAll(): Promise<void> {
        this.presentedIds = [];
    }

    async getPermissions(): Promise<NotificationPermissions> {
        const json = await AsyncStorage.getItem(PERMISSIONS_KEY);
        return {
            notifications: 'undetermined',
            canScheduleExactAlarms: true,
            ...(json && JSON.parse(json)),
        };
    }

    async setPermissions(
        changes: Partial<NotificationPermissions>,
    ): Promise<void> {
        const permissions = { ...(await this.getPermissions()), ...changes };
        await AsyncStorage.setItem(
            PERMISSIONS_KEY,
            JSON.stringify(permissions),
        );
    }

    requestNotificationPermission(): Promise<void> {
        return this.setPermissions({ notifications: 'granted' });
    }

    requestExactAlarmPermission(): Promise<void> {
        return this.setPermissions({ canScheduleExactAlarms: true });
    }
}
