import type { User } from '@/src/features/user/user-cache';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ConfirmButton } from './ConfirmButton';
import { CycleRing } from './CycleRing';

const MIN_DIAMETER = 160;
const MAX_DIAMETER = 280;
const BUTTON_DIAMETER_RATIO = 0.82;

/** The Confirm button inside its ring, as large as the free space allows. */
export function ConfirmDial({
    user,
}: {
    user: User | undefined;
}): ReactElement {
    const [diameter, setDiameter] = useState(MAX_DIAMETER);

    function handleLayout({
        nativeEvent: { layout },
    }: LayoutChangeEvent): void {
        // A hidden tab reports an empty layout.
        if (layout.height > 0) {
            setDiameter(Math.min(MAX_DIAMETER, layout.width, layout.height));
        }
    }

    return (
        <View onLayout={handleLayout} style={styles.area}>
            <View style={styles.layer}>
                {user && <CycleRing user={user} diameter={diameter} />}
            </View>
            <View style={styles.layer}>
                <ConfirmButton diameter={diameter * BUTTON_DIAMETER_RATIO} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flexGrow: 1, minHeight: MIN_DIAMETER },
    layer: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
