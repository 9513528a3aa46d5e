import { BORDER_WIDTH, radii, shadows } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[
                styles.card,
                { backgroundColor: colors.surface, borderColor: colors.border },
                style,
            ]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        borderRadius: radii.card,
        borderWidth: BORDER_WIDTH,
        boxShadow: shadows.card,
        overflow: 'hidden',
    },
});
