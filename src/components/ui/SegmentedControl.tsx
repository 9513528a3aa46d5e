import { radii, shadows } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RadioGroupProps } from './OptionGrid';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
}: RadioGroupProps<Value>): ReactElement {
    const colors = useColors();
    const selectedStyle = {
        backgroundColor: colors.surface,
        borderColor: colors.primary,
        boxShadow: shadows.card,
    };

    return (
        <View
            role='radiogroup'
            aria-label={label}
            style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role='radio'
                        label={option.label}
                        aria-checked={isSelected}
                        style={[styles.segment, isSelected && selectedStyle]}
                        onPress={() => onChange(option.value)}
                    >
                        <Text
                            variant='bodyBold'
                            color={isSelected ? 'primary' : 'textSecondary'}
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 4,
        borderRadius: radii.button,
    },
    segment: {
        flexGrow: 1,
        minWidth: '33%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: 'transparent',
    },
});
