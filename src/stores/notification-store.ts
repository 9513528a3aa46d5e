import type { LocalNotification } from '@/src/services/notification-scheduler';
import { createPersistedStore } from './create-persisted-store';

interface NotificationState {
    /** The list that the operating system last accepted. */
    scheduledNotifications: LocalNotification[];
}

export const useNotificationStore = createPersistedStore<NotificationState>(
    'notifications',
    { scheduledNotifications: [] },
);
