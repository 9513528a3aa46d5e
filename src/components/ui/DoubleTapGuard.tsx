import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double
 * tap cannot press a control that the first one revealed.
 */
export function DoubleTapGuard(): ReactNode {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(
            () => setIsActive(false),
            DOUBLE_TAP_INTERVAL_MS,
        );
        return () => clearTimeout(timer);
    }, []);

    // A collapsed view has no native view, and would block no touch.
    return (
        isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
    );
}
