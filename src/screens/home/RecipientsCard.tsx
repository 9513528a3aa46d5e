import type { RelativeDto } from '@/src/api/generated/client';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { hasPassed } from '@/src/features/check-in/check-in-status';
import { useCheckInStatus } from '@/src/features/check-in/use-check-in-status';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { useServerTime } from '@/src/features/time/use-server-time';
import type { User } from '@/src/features/user/user-cache';
import { useProfileNavigation } from '@/src/navigation/use-profile-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientsRow } from './RecipientsRow';

interface RecipientsCardProps {
    user: User;
    relatives: RelativeDto[];
}

/** Says who will be texted and when, or that nobody will. */
export function RecipientsCard({
    user,
    relatives,
}: RecipientsCardProps): ReactElement {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const navigateWithProfile = useProfileNavigation();
    const status = useCheckInStatus(user);
    const isAlertDue = useServerTime((nowMs) => hasPassed(user.alertAt, nowMs));

    function getMessage(): string {
        const count = relatives.length;
        if (status === 'paused') {
            return t('home.willNotText');
        }
        if (user.alertAt === null) {
            return t('home.willTextIfMissed', { count });
        }
        const time = formatDateTime(user.alertAt);
        if (isAlertDue) {
            return t('home.mayHaveBeenTexted', { time });
        }
        return status === 'overdue'
            ? t('home.willTextSoon', { count, time })
            : t('home.willTextAt', { count, time });
    }

    if (relatives.length > 0) {
        return <RecipientsRow people={relatives} message={getMessage()} />;
    }
    return (
        <Card>
            <ListRow
                leading={<IconTile icon='person-add' tone='warning' />}
                title={t('home.addRelative')}
                subtitle={t('relatives.emptyTitle')}
                onPress={() => navigateWithProfile('RelativeEditor')}
            />
        </Card>
    );
}
