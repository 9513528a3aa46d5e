import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

const COUNTDOWN_SECONDS = 5;

/**
 * Returns the seconds that remain until `onFinish`. Unmounting cancels it.
 * Timers stop in the background, so leaving the app finishes it at once.
 */
export function useEmergencyCountdown(onFinish: () => void): number {
    const [remainingSeconds, setRemainingSeconds] = useState(COUNTDOWN_SECONDS);
    const finishCountdown = useEffectEvent(onFinish);

    useEffect(() => {
        const tickTimer = setInterval(
            () => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)),
            1000,
        );
        const finishTimer = setTimeout(
            () => finishCountdown(),
            COUNTDOWN_SECONDS * 1000,
        );
        const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
            if (!isFocused) {
                clearTimeout(finishTimer);
                finishCountdown();
            }
        });
        return () => {
            clearInterval(tickTimer);
            clearTimeout(finishTimer);
            unsubscribeFromFocus();
        };
    }, []);

    return remainingSeconds;
}
