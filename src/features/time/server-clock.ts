import { useClockStore } from '@/src/stores/clock-store';

// Smaller corrections would only reschedule notifications needlessly.
const OFFSET_TOLERANCE_MS = 1000;

export function getServerNowMs(): number {
    return Date.now() + useClockStore.getState().clockOffsetMs;
}

export function convertToDeviceTimeMs(serverTime: string): number {
    return Date.parse(serverTime) - useClockStore.getState().clockOffsetMs;
}

/**
 * The server stamped `serverTime` between `sentAtMs` and now, which bounds the
 * offset. A slow response has wide bounds, so it leaves a good offset alone.
 */
export function updateClockOffset(serverTime: string, sentAtMs: number): void {
    const minOffsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    const { clockOffsetMs } = useClockStore.getState();
    const boundedOffsetMs = Math.min(
        Math.max(clockOffsetMs, minOffsetMs),
        maxOffsetMs,
    );
    if (Math.abs(boundedOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) {
        useClockStore.setState({ clockOffsetMs: boundedOffsetMs });
    }
}
