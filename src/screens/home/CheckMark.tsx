import { useColors } from '@/src/styles/theme';
import { useEffect, type ReactElement } from 'react';
import Animated, {
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PATH_LENGTH = 42;

interface CheckMarkProps {
    size: number;
    /** Draws the stroke each time it becomes true. */
    isAnimated: boolean;
}

export function CheckMark({ size, isAnimated }: CheckMarkProps): ReactElement {
    const colors = useColors();
    const dashOffset = useSharedValue(0);
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: dashOffset.get(),
    }));

    useEffect(() => {
        if (isAnimated) {
            dashOffset.set(PATH_LENGTH);
            dashOffset.set(withTiming(0, { duration: 450 }));
        }
    }, [dashOffset, isAnimated]);

    return (
        <Svg width={size} height={size} viewBox='0 0 56 56'>
            <Circle cx={28} cy={28} r={28} fill={colors.onPrimary} />
            <AnimatedPath
                d='M16 29l8.5 9L41 19'
                fill='none'
                stroke={colors.confirmEnd}
                strokeWidth={5}
                strokeLinecap='round'
                strokeLinejoin='round'
                strokeDasharray={PATH_LENGTH}
                animatedProps={animatedProps}
            />
        </Svg>
    );
}
