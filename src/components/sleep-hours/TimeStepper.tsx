import {
    formatTimeOfDay,
    shiftTimeOfDay,
} from '@/src/features/settings/sleep-hours';
import { GAP } from '@/src/styles/metrics';
import { LIMITED_FONT_SCALE } from '@/src/styles/typography';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const STEP_MINUTES = 30;

interface TimeStepperProps {
    label: string;
    /** `HH:mm` */
    time: string;
    onChange: (time: string) => void;
}

/** Two large buttons, which unsteady hands manage better than a wheel. */
export function TimeStepper({
    label,
    time,
    onChange,
}: TimeStepperProps): ReactElement {
    const { t } = useTranslation();

    function shiftTime(minutes: number): void {
        const shiftedTime = shiftTimeOfDay(time, minutes);
        onChange(shiftedTime);
        AccessibilityInfo.announceForAccessibility(
            formatTimeOfDay(shiftedTime),
        );
    }

    return (
        <View style={styles.row}>
            <IconButton
                icon='remove'
                label={t('sleepHours.earlier', { label })}
                onPress={() => shiftTime(-STEP_MINUTES)}
            />
            <View accessible style={styles.value}>
                <Text variant='caption' color='textSecondary'>
                    {label}
                </Text>
                <Text
                    variant='heading'
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {formatTimeOfDay(time)}
                </Text>
            </View>
            <IconButton
                icon='add'
                label={t('sleepHours.later', { label })}
                onPress={() => shiftTime(STEP_MINUTES)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: GAP },
    value: { flex: 1, alignItems: 'center' },
});
