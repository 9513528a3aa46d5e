import { accentColors, addOpacity, type Tone } from '@/src/styles/colors';
import { GAP } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DOTS = [
    { fill: accentColors.sky, diameter: 30, top: 22, left: -8 },
    { fill: accentColors.peach, diameter: 22, top: 6, left: 120 },
    { fill: accentColors.mint, diameter: 26, top: 104, left: 112 },
];

interface EmptyStateProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    message: string;
    /** The buttons that lead out of this state. */
    children?: ReactNode;
}

/** Fills a screen that has no content to show, with the reason. */
export function EmptyState({
    icon,
    tone = 'primary',
    title,
    message,
    children,
}: EmptyStateProps): ReactElement {
    const colors = useColors();
    return (
        <View style={styles.container}>
            <Card style={styles.card}>
                <Circle
                    diameter={140}
                    fill={colors[`${tone}Tint`]}
                    style={styles.illustration}
                >
                    <Circle
                        diameter={104}
                        fill={addOpacity(colors[tone], 0.13)}
                    >
                        <Icon name={icon} color={tone} size={50} />
                    </Circle>
                    {DOTS.map(({ fill, diameter, ...position }) => (
                        <Circle
                            key={fill}
                            fill={fill}
                            diameter={diameter}
                            style={{
                                ...position,
                                position: 'absolute',
                                borderWidth: 3,
                                borderColor: colors.surface,
                            }}
                        />
                    ))}
                </Circle>
                <Text
                    role='heading'
                    variant='heading'
                    isCentered
                    style={styles.title}
                >
                    {title}
                </Text>
                <Text color='textSecondary' isCentered style={styles.message}>
                    {message}
                </Text>
                {children}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center' },
    card: { gap: GAP, padding: 22 },
    illustration: { alignSelf: 'center', marginVertical: 8 },
    title: { paddingHorizontal: 16 },
    message: { marginTop: -4, marginBottom: 6 },
});
