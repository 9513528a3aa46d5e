import { BORDER_WIDTH, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** One row of a virtualized list whose rows together look like a Card. */
export function CardSegment({
    isFirst,
    isLast,
    children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[
                styles.segment,
                { backgroundColor: colors.surface, borderColor: colors.border },
                isFirst && styles.first,
                isLast && styles.last,
            ]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    segment: {
        borderTopWidth: 1,
        borderLeftWidth: BORDER_WIDTH,
        borderRightWidth: BORDER_WIDTH,
    },
    first: {
        borderTopWidth: BORDER_WIDTH,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    last: {
        borderBottomWidth: BORDER_WIDTH,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
});
