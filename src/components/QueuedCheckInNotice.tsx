import { Notice } from '@/src/components/ui/Notice';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import { hasPassed } from '@/src/features/check-in/check-in-status';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { useServerTime } from '@/src/features/time/use-server-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface QueuedCheckInNoticeProps {
    /** When relatives are texted without this tap. Null if nobody is. */
    alertAt: string | null;
}

export function QueuedCheckInNotice({
    alertAt,
}: QueuedCheckInNoticeProps): ReactElement {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const isAlertDue = useServerTime((nowMs) => hasPassed(alertAt, nowMs));
    const alertKey = isAlertDue
        ? 'home.queuedAfterAlert'
        : 'home.queuedBeforeAlert';
    useAnnouncement(t('home.queuedTitle'));

    return (
        <Notice
            tone='warning'
            icon='cloud-offline'
            title={t('home.queuedTitle')}
            message={
                alertAt
                    ? t(alertKey, { time: formatDateTime(alertAt) })
                    : t('home.queuedMessage')
            }
        />
    );
}
