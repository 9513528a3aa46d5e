import { SleepHoursSheet } from '@/src/components/sleep-hours/SleepHoursSheet';
import { Notice } from '@/src/components/ui/Notice';
import { useCheckInStatus } from '@/src/features/check-in/use-check-in-status';
import { hasNightDeadline } from '@/src/features/settings/sleep-hours';
import type { User } from '@/src/features/user/user-cache';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NightDeadlineNotice({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const status = useCheckInStatus(user);
    const isRunning = status === 'ok' || status === 'reminding';

    return (
        <>
            {isRunning && hasNightDeadline(user) && (
                <Notice
                    tone='info'
                    icon='moon'
                    title={t('home.nightTitle')}
                    message={t('home.nightMessage')}
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            {isSheetOpen && (
                <SleepHoursSheet
                    user={user}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
