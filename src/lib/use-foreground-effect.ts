import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Runs `effect` on mount and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => unknown): void {
    const runEffect = useEffectEvent(effect);
    useEffect(() => {
        runEffect();
        return focusManager.subscribe((isFocused) => {
            if (isFocused) {
                runEffect();
            }
        });
    }, []);
}
