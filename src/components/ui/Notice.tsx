import { addOpacity, type Tone } from '@/src/styles/colors';
import { BORDER_WIDTH, GAP, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
    tone: Tone;
    icon: IconName;
    title?: string;
    message: string;
    /** Makes the whole notice a button. */
    onPress?: () => void;
    /** Buttons below the message. */
    children?: ReactNode;
}

export function Notice({
    tone,
    icon,
    title,
    message,
    onPress,
    children,
}: NoticeProps): ReactElement {
    const colors = useColors();
    const containerStyle = [
        styles.container,
        {
            backgroundColor: colors[`${tone}Tint`],
            borderColor: addOpacity(colors[tone], 0.25),
        },
    ];
    const content = (
        <View style={styles.row}>
            <Icon name={icon} color={tone} size={22} />
            <View style={styles.texts}>
                {title !== undefined && (
                    <Text variant='bodyBold' color={tone}>
                        {title}
                    </Text>
                )}
                <Text variant='caption' color={title ? 'text' : tone}>
                    {message}
                </Text>
            </View>
            {onPress && (
                <View style={styles.chevron}>
                    <Icon name='chevron-forward' color={tone} />
                </View>
            )}
        </View>
    );

    if (onPress) {
        return (
            <Touchable
                label={[title, message].filter(Boolean).join(', ')}
                onPress={onPress}
                style={containerStyle}
            >
                {content}
            </Touchable>
        );
    }
    return (
        <View style={containerStyle}>
            {content}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        gap: GAP,
        paddingHorizontal: 14,
        paddingVertical: GAP,
        borderRadius: radii.button,
        borderWidth: BORDER_WIDTH,
    },
    row: { flexDirection: 'row', gap: 10 },
    texts: { flex: 1 },
    chevron: { justifyContent: 'center' },
});
