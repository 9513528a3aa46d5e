import { useUserQuery } from '@/src/features/user/use-user-query';
import { useForegroundEffect } from '@/src/lib/use-foreground-effect';
import { useServices } from '@/src/services/services';
import { useEffect } from 'react';
import { syncNotifications } from './notification-sync';

/** Checks after every response, so that a failed reschedule is retried. */
export function useNotificationSync(): void {
    const { notificationScheduler } = useServices();
    const { data: user, dataUpdatedAt } = useUserQuery();

    useForegroundEffect(() =>
        syncNotifications(notificationScheduler, { isForced: true }),
    );

    useEffect(() => {
        void syncNotifications(notificationScheduler);
    }, [notificationScheduler, user, dataUpdatedAt]);
}
