import { useSyncExternalStore } from 'react';
import { getServerNowMs } from './server-clock';

// Several ticks a second keep timer drift from skipping a displayed second.
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer. */
function subscribeToClock(listener: () => void): () => void {
    if (listeners.size === 0) {
        timer = setInterval(
            () => listeners.forEach((notifyListener) => notifyListener()),
            TICK_INTERVAL_MS,
        );
    }
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
            clearInterval(timer);
        }
    };
}

/** Derives a value from the server clock. Re-renders only when it changes. */
export function useServerTime<Value extends string | number | boolean>(
    selectValue: (nowMs: number) => Value,
): Value {
    return useSyncExternalStore(subscribeToClock, () =>
        selectValue(getServerNowMs()),
    );
}
