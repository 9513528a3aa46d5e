import { accentColors, addOpacity, type ColorName } from '@/src/styles/colors';
import { GUTTER, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Circle } from './Circle';

type HeroCardProps = ViewProps & { color?: ColorName };

export function HeroCard({
    color = 'hero',
    style,
    children,
    ...viewProps
}: HeroCardProps): ReactElement {
    const colors = useColors();
    const neutralFill = addOpacity(colors.onHero, 0.08);
    const hasAccents = color === 'hero';

    return (
        <View
            style={[styles.card, { backgroundColor: colors[color] }, style]}
            {...viewProps}
        >
            <Circle
                diameter={150}
                fill={
                    hasAccents
                        ? addOpacity(accentColors.teal, 0.18)
                        : neutralFill
                }
                style={styles.largeCircle}
            />
            <Circle
                diameter={84}
                fill={
                    hasAccents
                        ? addOpacity(accentColors.cyan, 0.22)
                        : neutralFill
                }
                style={styles.smallCircle}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 18,
        borderRadius: radii.card,
        overflow: 'hidden',
    },
    largeCircle: { position: 'absolute', top: -58, right: -38 },
    smallCircle: { position: 'absolute', top: -46, right: 70 },
});
