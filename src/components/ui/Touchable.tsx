import { MIN_TOUCH_SIZE } from '@/src/styles/metrics';
import type { ReactElement } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type ViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type TouchableProps = Omit<PressableProps, 'style'> & {
    /** The accessible name. */
    label: string;
    style?: ViewProps['style'];
};

/** The base of every control: a role, a label, a minimum height, feedback. */
export function Touchable({
    label,
    style,
    ...pressableProps
}: TouchableProps): ReactElement {
    const isMotionReduced = useReducedMotion();
    return (
        <Pressable
            role='button'
            aria-label={label}
            style={({ pressed }) => [
                styles.base,
                style,
                pressed && styles.dimmed,
                pressed && !isMotionReduced && styles.scaled,
            ]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    base: { minHeight: MIN_TOUCH_SIZE },
    dimmed: { opacity: 0.85 },
    scaled: { transform: [{ scale: 0.97 }] },
});
