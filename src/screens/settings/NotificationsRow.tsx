import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import {
    requestPermissionChange,
    usePermissionStatus,
} from '@/src/features/notifications/notification-permissions';
import { showErrorToast } from '@/src/lib/toast';
import { useServices } from '@/src/services/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NotificationsRow(): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const status = usePermissionStatus();
    const isGranted = status === 'granted';

    return (
        <ListRow
            leading={<IconTile icon='notifications' tone='warning' size={38} />}
            title={t('settings.notifications')}
            chip={
                status && {
                    label: t(`permissions.status.${status}`),
                    icon: isGranted ? 'checkmark-circle' : 'warning',
                    tone: isGranted ? 'success' : 'warning',
                }
            }
            trailingIcon='open-outline'
            onPress={() =>
                requestPermissionChange(services, status).catch(showErrorToast)
            }
        />
    );
}
