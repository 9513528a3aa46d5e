import { Button } from '@/src/components/ui/Button';
import { Circle } from '@/src/components/ui/Circle';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import { useEmergencyCountdown } from '@/src/features/alerts/use-emergency-countdown';
import { useColors } from '@/src/styles/theme';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from './EmergencyCallButton';

interface EmergencyCountdownProps {
    onFinish: () => void;
    onCancel: () => void;
}

export function EmergencyCountdown({
    onFinish,
    onCancel,
}: EmergencyCountdownProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const remainingSeconds = useEmergencyCountdown(onFinish);
    useAnnouncement(t('emergency.countdownMessage'));

    return (
        <>
            <Text
                color='textSecondary'
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {t('emergency.countdownMessage')}
            </Text>
            {/* Replaces the start button, so a double tap presses nothing. */}
            <Circle
                diameter={120}
                fill={colors.dangerTint}
                style={{
                    alignSelf: 'center',
                    borderWidth: 6,
                    borderColor: colors.danger,
                }}
            >
                <Text
                    variant='title'
                    color='danger'
                    maxFontSizeMultiplier={1}
                    style={{ fontSize: 56, lineHeight: 66 }}
                >
                    {remainingSeconds}
                </Text>
            </Circle>
            <EmergencyCallButton variant='dangerOutline' />
            <Button
                variant='secondary'
                label={t('common.cancel')}
                onPress={onCancel}
            />
        </>
    );
}
