import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import { useClockStore } from '@/src/stores/clock-store';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** States the age of a query's data while its refresh fails. */
export function StaleDataNotice({
    query,
}: {
    query: UseQueryResult;
}): ReactNode {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const clockOffsetMs = useClockStore((state) => state.clockOffsetMs);
    if (!query.isRefetchError) {
        return null;
    }
    return (
        <Notice
            tone='neutral'
            icon='cloud-offline'
            title={t('common.staleTitle')}
            message={t('common.staleMessage', {
                time: formatDateTime(query.dataUpdatedAt + clockOffsetMs),
            })}
        />
    );
}
