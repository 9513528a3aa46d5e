import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { endSession, restoreSession } from '@/src/features/auth/session';
import { useServices } from '@/src/services/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function UnreadableSessionScreen(): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    return (
        <Screen>
            <EmptyState
                icon='lock-closed'
                tone='warning'
                title={t('recovery.unreadableTitle')}
                message={t('recovery.unreadableMessage')}
            >
                <Button
                    icon='refresh'
                    label={t('common.retry')}
                    onPress={() => restoreSession(services)}
                />
                <Button
                    variant='secondary'
                    label={t('recovery.signInAgain')}
                    onPress={() => endSession(services)}
                />
            </EmptyState>
        </Screen>
    );
}
