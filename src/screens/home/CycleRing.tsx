import {
    getRemainingFraction,
    type CheckInStatus,
} from '@/src/features/check-in/check-in-status';
import { useCheckInStatus } from '@/src/features/check-in/use-check-in-status';
import { useServerTime } from '@/src/features/time/use-server-time';
import type { User } from '@/src/features/user/user-cache';
import type { ColorName } from '@/src/styles/colors';
import { useColors } from '@/src/styles/theme';
import { useEffect, type ReactElement } from 'react';
import Animated, {
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 47.8, strokeWidth: 4.4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const STEP_COUNT = 360;

const RING_COLORS: Record<CheckInStatus, ColorName> = {
    not_started: 'border',
    paused: 'border',
    ok: 'ring',
    reminding: 'ringWarning',
    overdue: 'ringWarning',
    alerted: 'ringDanger',
    emergency: 'ringDanger',
};

function getRingFraction(
    user: User,
    status: CheckInStatus,
    nowMs: number,
): number {
    if (status === 'ok' || status === 'reminding') {
        const step = Math.ceil(getRemainingFraction(user, nowMs) * STEP_COUNT);
        return step / STEP_COUNT;
    }
    return status === 'not_started' || status === 'paused' ? 0 : 1;
}

interface CycleRingProps {
    user: User;
    diameter: number;
}

export function CycleRing({ user, diameter }: CycleRingProps): ReactElement {
    const colors = useColors();
    const status = useCheckInStatus(user);
    const fraction = useServerTime((nowMs) =>
        getRingFraction(user, status, nowMs),
    );
    const animatedFraction = useSharedValue(fraction);
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
    }));

    useEffect(() => {
        animatedFraction.set(withTiming(fraction, { duration: 800 }));
    }, [animatedFraction, fraction]);

    return (
        <Svg
            aria-hidden
            width={diameter}
            height={diameter}
            viewBox='0 0 100 100'
        >
            <Circle {...RING} stroke={colors.border} />
            <AnimatedCircle
                {...RING}
                stroke={colors[RING_COLORS[status]]}
                strokeLinecap='round'
                strokeDasharray={CIRCUMFERENCE}
                transform='rotate(-90 50 50)'
                animatedProps={animatedProps}
            />
        </Svg>
    );
}
