import type { AlertDto } from '@/src/api/generated/client';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { Notice } from '@/src/components/ui/Notice';
import { requestResolutionSms } from '@/src/features/alerts/alert-actions';
import { formatNames } from '@/src/features/relatives/format-names';
import { showToast } from '@/src/lib/toast';
import { useActionError } from '@/src/lib/use-action-error';
import { usePromptStore } from '@/src/stores/prompt-store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function ResolutionOffer({ alert }: { alert: AlertDto }): ReactElement {
    const { t } = useTranslation();
    const { errorMessage, runAction } = useActionError();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const recipients = alert.recipients.filter(
        ({ status }) => status === 'sent',
    );
    const names = formatNames(recipients);

    async function sendText(): Promise<void> {
        await requestResolutionSms(alert.id);
        showToast('success', t('resolution.sending'));
    }

    return (
        <>
            <Notice
                tone='primary'
                icon='chatbubble-ellipses'
                title={t('resolution.title')}
                message={t('resolution.summary', {
                    names,
                    count: recipients.length,
                })}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <BottomSheet
                    icon='chatbubble-ellipses'
                    tone='primary'
                    title={t('resolution.title')}
                    message={t('resolution.message', { names })}
                    onDismiss={() => setIsSheetOpen(false)}
                >
                    {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
                    <Button
                        label={t('resolution.send')}
                        onPress={() => runAction(sendText)}
                    />
                    <Button
                        variant='secondary'
                        label={t('resolution.dismiss')}
                        onPress={() => {
                            usePromptStore.setState({
                                dismissedAlertId: alert.id,
                            });
                        }}
                    />
                </BottomSheet>
            )}
        </>
    );
}

/** Offers the "Tell them I'm OK" text after a check-in has resolved an alert. */
export function ResolutionCard({ alert }: { alert: AlertDto }): ReactNode {
    const dismissedAlertId = usePromptStore((state) => state.dismissedAlertId);
    if (!alert.canSendResolutionSms || alert.id === dismissedAlertId) {
        return null;
    }
    return <ResolutionOffer alert={alert} />;
}
