import { queryClient, queryKeys } from '@/src/api/query-client';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import {
    usePermissionStatus,
    type PermissionStatus,
} from '@/src/features/notifications/notification-permissions';
import type { ReactElement } from 'react';
import { browserServices } from '../browser-services';

async function setPermissionStatus(
    status: PermissionStatus | undefined,
): Promise<void> {
    await browserServices.notificationScheduler.setPermissions({
        notifications: status === 'denied' ? 'denied' : 'granted',
        canScheduleExactAlarms: status !== 'inexact',
    });
    await queryClient.invalidateQueries({
        queryKey: queryKeys.notificationPermissions,
    });
}

/** The browser's stand-in for the system's notification settings. */
export function PermissionSection(): ReactElement {
    return (
        <>
            <SectionLabel>Notification permission</SectionLabel>
            <SegmentedControl
                label='Notification permission'
                options={[
                    { value: 'granted', label: 'Granted' },
                    { value: 'inexact', label: 'Inexact' },
                    { value: 'denied', label: 'Denied' },
                ]}
                value={usePermissionStatus()}
                onChange={setPermissionStatus}
            />
        </>
    );
}
