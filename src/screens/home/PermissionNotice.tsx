import { Notice } from '@/src/components/ui/Notice';
import {
    requestPermissionChange,
    usePermissionStatus,
} from '@/src/features/notifications/notification-permissions';
import type { User } from '@/src/features/user/user-cache';
import { showErrorToast } from '@/src/lib/toast';
import { useServices } from '@/src/services/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PermissionNotice({ user }: { user: User }): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const status = usePermissionStatus();
    const isBeforeFirstPrompt =
        status === 'undetermined' && user.lastCheckInAt === null;
    if (!status || status === 'granted' || isBeforeFirstPrompt) {
        return null;
    }

    const problem = status === 'inexact' ? 'inexact' : 'off';
    return (
        <Notice
            tone='warning'
            icon={status === 'inexact' ? 'alarm' : 'notifications-off'}
            title={t(`permissions.${problem}Title`)}
            message={t(`permissions.${problem}Message`)}
            onPress={() =>
                requestPermissionChange(services, status).catch(showErrorToast)
            }
        />
    );
}
