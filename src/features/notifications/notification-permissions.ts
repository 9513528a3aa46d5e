import { queryClient, queryKeys } from '@/src/api/query-client';
import type { NotificationPermissions } from '@/src/services/notification-scheduler';
import { useServices, type Services } from '@/src/services/services';
import { useQuery } from '@tanstack/react-query';
import { getNotificationLabels } from './local-notifications';
import { syncNotifications } from './notification-sync';

/** `inexact` means that notifications are allowed but exact alarms are not. */
export type PermissionStatus =
    NotificationPermissions['notifications'] | 'inexact';

function getPermissionStatus({
    notifications,
    canScheduleExactAlarms,
}: NotificationPermissions): PermissionStatus {
    return notifications === 'granted' && !canScheduleExactAlarms
        ? 'inexact'
        : notifications;
}

/** Undefined while loading. Rechecks on each return to the foreground. */
export function usePermissionStatus(): PermissionStatus | undefined {
    const { notificationScheduler } = useServices();
    return useQuery({
        queryKey: queryKeys.notificationPermissions,
        queryFn: () => notificationScheduler.getPermissions(),
        select: getPermissionStatus,
    }).data;
}

/** Opens the system prompt or settings page that can change `status`. */
export async function requestPermissionChange(
    { notificationScheduler, systemActions }: Services,
    status: PermissionStatus | undefined,
): Promise<void> {
    if (status === 'undetermined') {
        // Android shows its prompt only after a channel exists.
        await notificationScheduler.configure(getNotificationLabels());
        await notificationScheduler.requestNotificationPermission();
    } else if (status === 'inexact') {
        await notificationScheduler.requestExactAlarmPermission();
    } else {
        await systemActions.openSettings();
    }
    await queryClient.invalidateQueries({
        queryKey: queryKeys.notificationPermissions,
    });
    await syncNotifications(notificationScheduler, { isForced: true });
}
