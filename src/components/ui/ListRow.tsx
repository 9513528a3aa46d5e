import type { ColorName } from '@/src/styles/colors';
import { CARD_PADDING, GAP } from '@/src/styles/metrics';
import { CONTROL_FONT_SCALE } from '@/src/styles/typography';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { StatusChip, type StatusChipProps } from './StatusChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
    leading: ReactNode;
    title: string;
    titleColor?: ColorName;
    maxTitleLineCount?: number;
    subtitle?: string;
    chip?: StatusChipProps;
    /** Shown only on a row that has `onPress`. */
    trailingIcon?: IconName | null;
    onPress?: () => void;
}

export function ListRow({
    leading,
    title,
    titleColor,
    maxTitleLineCount,
    subtitle,
    chip,
    trailingIcon = 'chevron-forward',
    onPress,
}: ListRowProps): ReactElement {
    const content = (
        <>
            {leading}
            <View style={styles.body}>
                <View style={styles.texts}>
                    <Text
                        variant='bodyBold'
                        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                        color={titleColor}
                        numberOfLines={maxTitleLineCount}
                    >
                        {title}
                    </Text>
                    {subtitle !== undefined && (
                        <Text
                            variant='caption'
                            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                            color='textSecondary'
                        >
                            {subtitle}
                        </Text>
                    )}
                </View>
                {chip && <StatusChip {...chip} />}
            </View>
        </>
    );

    if (!onPress) {
        return (
            <View accessible style={styles.row}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            label={[title, subtitle, chip?.label].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.row}
        >
            {content}
            {trailingIcon && <Icon name={trailingIcon} color='textSecondary' />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: GAP,
    },
    // The chip wraps below the texts when both do not fit on one line.
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 4,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
});
