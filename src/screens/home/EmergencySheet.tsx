import type { RelativeDto } from '@/src/api/generated/client';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ErrorText } from '@/src/components/ui/ErrorText';
import { Notice } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';
import { useEmergencyMutation } from '@/src/features/alerts/use-emergency-mutation';
import { formatNames } from '@/src/features/relatives/format-names';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencyCountdown } from './EmergencyCountdown';
import { SmsComposerButton } from './SmsComposerButton';

interface EmergencySheetProps {
    /** Undefined until loaded. The server can text them all the same. */
    relatives: RelativeDto[] | undefined;
    isOffline: boolean;
    onClose: () => void;
}

function EmergencyMessage({
    relatives,
    isOffline,
}: Omit<EmergencySheetProps, 'onClose'>): ReactElement {
    const { t } = useTranslation();
    if (relatives?.length === 0) {
        const message = t('emergency.noRelatives');
        return <Notice tone='warning' icon='warning' message={message} />;
    }
    if (isOffline) {
        const message = t('emergency.offline');
        return <Notice tone='warning' icon='cloud-offline' message={message} />;
    }
    const names = relatives ? formatNames(relatives) : t('tabs.Relatives');
    return (
        <Text color='textSecondary' maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('emergency.message', { names })}
        </Text>
    );
}

export function EmergencySheet({
    relatives,
    isOffline,
    onClose,
}: EmergencySheetProps): ReactElement {
    const { t } = useTranslation();
    const [isCountingDown, setIsCountingDown] = useState(false);
    const emergency = useEmergencyMutation(onClose);
    const canText = relatives?.length !== 0;

    function finishCountdown(): void {
        setIsCountingDown(false);
        emergency.mutate();
    }

    const actions = (
        <>
            {emergency.isError ? (
                <ErrorText>{t('emergency.failed')}</ErrorText>
            ) : (
                <EmergencyMessage relatives={relatives} isOffline={isOffline} />
            )}
            {canText && (
                <Button
                    variant='danger'
                    icon='chatbubble-ellipses'
                    label={t('emergency.textRelatives')}
                    isBusy={emergency.isPending}
                    onPress={() => setIsCountingDown(true)}
                />
            )}
            {relatives && canText && (emergency.isError || isOffline) && (
                <SmsComposerButton relatives={relatives} />
            )}
            <EmergencyCallButton
                variant={canText ? 'dangerOutline' : 'danger'}
            />
            <Button
                variant='secondary'
                label={t('common.close')}
                isDisabled={emergency.isPending}
                onPress={onClose}
            />
        </>
    );

    return (
        <BottomSheet
            icon='alert-circle'
            tone='danger'
            title={t(
                isCountingDown ? 'emergency.countdownTitle' : 'emergency.title',
            )}
            ignoresBackdropPress
            // A stray gesture must not cancel the request or hide its failure.
            onDismiss={
                isCountingDown || emergency.isPending ? undefined : onClose
            }
        >
            {isCountingDown ? (
                <EmergencyCountdown
                    onFinish={finishCountdown}
                    onCancel={() => setIsCountingDown(false)}
                />
            ) : (
                actions
            )}
        </BottomSheet>
    );
}
