import { SleepHoursSheet } from '@/src/components/sleep-hours/SleepHoursSheet';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { Notice } from '@/src/components/ui/Notice';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { usePromptStore } from '@/src/stores/prompt-store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function recordAnswer(): void {
    usePromptStore.setState({ sleepHoursOffer: 'answered' });
}

/**
 * Offers sleep hours once, after the first relative is saved. It is inline
 * because a sheet would cover the toast that shows the saved number.
 */
export function SleepHoursOffer(): ReactNode {
    const { t } = useTranslation();
    const user = useUserQuery().data;
    const isDue = usePromptStore((state) => state.sleepHoursOffer === 'due');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (!isDue || !user || user.sleepHours) {
        return null;
    }

    return (
        <Notice
            tone='info'
            icon='moon'
            title={t('sleepHours.offerTitle')}
            message={t('sleepHours.offerMessage')}
        >
            <ButtonRow>
                <Button
                    variant='secondary'
                    label={t('common.notNow')}
                    onPress={recordAnswer}
                />
                <Button
                    label={t('sleepHours.offerAction')}
                    onPress={() => setIsSheetOpen(true)}
                />
            </ButtonRow>
            {isSheetOpen && (
                <SleepHoursSheet user={user} onClose={recordAnswer} />
            )}
        </Notice>
    );
}
