import {
    MAX_CYCLE_HOURS,
    MIN_CYCLE_HOURS,
} from '@/server/src/input-rules/limits';
import { Heading } from '@/src/components/ui/Heading';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { updateUser } from '@/src/features/user/user-cache';
import { showErrorToast } from '@/src/lib/toast';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const HOUR_OPTIONS = Array.from(
    { length: MAX_CYCLE_HOURS - MIN_CYCLE_HOURS + 1 },
    (_, index) => MIN_CYCLE_HOURS + index,
);

export function CycleSlider({
    savedHours,
}: {
    savedHours: number;
}): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    // Set from the start of a drag until its request settles.
    const [draftHours, setDraftHours] = useState<number>();
    const hours = draftHours ?? savedHours;
    const { mutate } = useMutation({
        mutationFn: updateUser,
        scope: { id: 'cycle' },
        onError: showErrorToast,
    });

    function saveHours(cycleHours: number): void {
        if (HOUR_OPTIONS.includes(cycleHours)) {
            setDraftHours(cycleHours);
            mutate(
                { cycleHours },
                { onSettled: () => setDraftHours(undefined) },
            );
        }
    }

    return (
        <View style={styles.container}>
            <Heading variant='heading'>
                {t('settings.cycleTitle', { count: hours })}
            </Heading>
            {/* A screen reader's adjustment does not fire onSlidingComplete. */}
            <View
                accessible
                // iOS does not map role='slider' to the adjustable trait.
                accessibilityRole='adjustable'
                aria-label={t('settings.cycleLabel')}
                aria-valuetext={t('settings.hours', { count: hours })}
                accessibilityActions={[
                    { name: 'increment' },
                    { name: 'decrement' },
                ]}
                onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                    saveHours(hours + (actionName === 'increment' ? 1 : -1))
                }
            >
                <View aria-hidden>
                    <Slider
                        tapToSeek
                        step={1}
                        minimumValue={MIN_CYCLE_HOURS}
                        maximumValue={MAX_CYCLE_HOURS}
                        value={hours}
                        onValueChange={setDraftHours}
                        onSlidingComplete={saveHours}
                        minimumTrackTintColor={colors.primary}
                        maximumTrackTintColor={colors.inputBorder}
                        thumbTintColor={colors.primary}
                        thumbSize={28}
                        style={styles.slider}
                    />
                </View>
            </View>
            <View role='radiogroup' style={styles.options}>
                {HOUR_OPTIONS.map((option) => (
                    <Touchable
                        key={option}
                        role='radio'
                        label={t('settings.hours', { count: option })}
                        aria-checked={option === hours}
                        onPress={() => saveHours(option)}
                        style={styles.option}
                    >
                        <Text
                            variant={option === hours ? 'heading' : 'body'}
                            color={
                                option === hours ? 'primary' : 'textSecondary'
                            }
                        >
                            {option}
                        </Text>
                    </Touchable>
                ))}
            </View>
            <Text variant='caption' color='textSecondary'>
                {t('settings.cycleNote')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { padding: CARD_PADDING },
    slider: { height: MIN_TOUCH_SIZE },
    // Centres the first and last number under the ends of the thumb's travel.
    options: { flexDirection: 'row', marginHorizontal: -10, marginTop: -6 },
    option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
