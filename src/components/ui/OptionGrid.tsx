import { BORDER_WIDTH, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { CONTROL_FONT_SCALE } from '@/src/styles/typography';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RadioGroupProps<Value> {
    label: string;
    options: { value: Value; label: string; icon?: IconName }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A radio group in two columns, or in one when the labels need the width. */
export function OptionGrid<Value>({
    label,
    options,
    value,
    onChange,
}: RadioGroupProps<Value>): ReactElement {
    const colors = useColors();
    const selectedStyle = {
        backgroundColor: colors.primaryTint,
        borderColor: colors.primary,
    };
    const unselectedStyle = {
        backgroundColor: colors.surface,
        borderColor: colors.border,
    };

    return (
        <View role='radiogroup' aria-label={label} style={styles.grid}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const icon = isSelected ? 'checkmark-circle' : option.icon;
                const color = isSelected ? 'primary' : 'text';
                return (
                    <Touchable
                        key={option.label}
                        role='radio'
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.option,
                            isSelected ? selectedStyle : unselectedStyle,
                        ]}
                    >
                        {icon && <Icon name={icon} color={color} size={22} />}
                        <Text
                            variant='bodyBold'
                            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                            color={color}
                            isCentered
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
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: 10,
        columnGap: '3%',
    },
    option: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '48.4%',
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: 6,
        borderRadius: radii.button,
        borderWidth: BORDER_WIDTH,
    },
});
