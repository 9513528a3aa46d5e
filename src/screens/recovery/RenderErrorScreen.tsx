import { QueuedCheckInNotice } from '@/src/components/QueuedCheckInNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { submitButtonCheckIn } from '@/src/features/check-in/check-in-queue';
import { useCheckInProgress } from '@/src/features/check-in/use-check-in-progress';
import { useAuthStore } from '@/src/stores/auth-store';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

/** Keeps Confirm available, so that a crash does not cause a false alarm. */
export function RenderErrorScreen({
    resetErrorBoundary,
}: FallbackProps): ReactElement {
    const { t } = useTranslation();
    const isSignedIn = useAuthStore((state) => state.status === 'signed_in');
    const progress = useCheckInProgress();

    return (
        <Screen>
            <EmptyState
                icon='construct'
                tone='warning'
                title={t('recovery.title')}
                message={t(isSignedIn ? 'recovery.message' : 'errors.unknown')}
            >
                {progress === 'queued' && (
                    <QueuedCheckInNotice alertAt={null} />
                )}
                {isSignedIn && (
                    <Button
                        icon='checkmark-circle'
                        label={t(
                            progress === 'recorded'
                                ? 'home.confirmed'
                                : 'home.confirm',
                        )}
                        onPress={submitButtonCheckIn}
                    />
                )}
                <Button
                    variant='secondary'
                    label={t('common.retry')}
                    onPress={resetErrorBoundary}
                />
            </EmptyState>
        </Screen>
    );
}
