import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { useCheckInStatus } from '@/src/features/check-in/use-check-in-status';
import { useDateTimeFormatter } from '@/src/features/time/use-date-time-formatter';
import type { User } from '@/src/features/user/user-cache';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PauseSheet } from './PauseSheet';

export function PauseRow({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const formatDateTime = useDateTimeFormatter();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isPaused = useCheckInStatus(user) === 'paused';
    const pausedSubtitle = user.resumeAt
        ? t('pause.pausedUntilTime', { time: formatDateTime(user.resumeAt) })
        : t('pause.pausedUntilConfirm');

    return (
        <>
            <ListRow
                leading={<IconTile icon='pause' tone='neutral' size={38} />}
                title={t('pause.title')}
                subtitle={isPaused ? pausedSubtitle : t('pause.subtitle')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <PauseSheet onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
