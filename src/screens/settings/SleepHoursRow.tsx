import { SleepHoursSheet } from '@/src/components/sleep-hours/SleepHoursSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { formatTimeOfDay } from '@/src/features/settings/sleep-hours';
import type { User } from '@/src/features/user/user-cache';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function SleepHoursRow({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const subtitle = user.sleepHours
        ? t('time.range', {
              start: formatTimeOfDay(user.sleepHours.startTime),
              end: formatTimeOfDay(user.sleepHours.endTime),
          })
        : t('sleepHours.off');

    return (
        <>
            <ListRow
                leading={<IconTile icon='moon' tone='info' size={38} />}
                title={t('sleepHours.title')}
                subtitle={subtitle}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <SleepHoursSheet
                    user={user}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
