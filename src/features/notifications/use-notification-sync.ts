import { useForegroundEffect } from '@/src/lib/use-foreground-effect';
import { useServices } from '@/src/services/services';
import { syncNotifications } from './notification-sync';

/** Restores on each foreground what the operating system may have dropped. */
export function useNotificationSync(): void {
    const { notificationScheduler } = useServices();

    useForegroundEffect(() =>
        syncNotifications(notificationScheduler, { isForced: true }),
    );
}
