import { GAP } from '@/src/styles/metrics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonRowProps {
    children: [secondaryButton: ReactElement, primaryButton: ReactElement];
}

/** Two buttons side by side, or stacked when their labels need the width. */
export function ButtonRow({
    children: [secondaryButton, primaryButton],
}: ButtonRowProps): ReactElement {
    return (
        <View style={styles.row}>
            <View style={styles.secondary}>{secondaryButton}</View>
            <View style={styles.primary}>{primaryButton}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    secondary: { flexGrow: 1, flexShrink: 1 },
    primary: { flexGrow: 5, flexShrink: 1 },
});
