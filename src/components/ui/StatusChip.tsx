import type { ColorName, Tone } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipColors {
    content: ColorName;
    fill: ColorName;
}

export interface StatusChipProps {
    label: string;
    icon: IconName;
    tone: Tone | ChipColors;
    maxFontSizeMultiplier?: number;
}

export function StatusChip({
    label,
    icon,
    tone,
    ...textProps
}: StatusChipProps): ReactElement {
    const colors = useColors();
    const { content, fill }: ChipColors =
        typeof tone === 'string'
            ? { content: tone, fill: `${tone}Tint` }
            : tone;

    return (
        <View style={styles.container}>
            <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
                <Icon name={icon} color={content} size={16} />
                <Text variant='chip' color={content} {...textProps}>
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // Keeps the chip at its content width in both rows and columns.
    container: { flexDirection: 'row', maxWidth: '100%' },
    chip: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: 16,
    },
});
