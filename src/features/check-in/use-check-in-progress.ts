import { useServerTime } from '@/src/features/time/use-server-time';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';

export type CheckInProgress = 'idle' | 'sending' | 'queued' | 'recorded';

const SLOW_REQUEST_THRESHOLD_MS = 2000;
const RECORDED_DISPLAY_MS = 2500;

/** The state of this device's latest tap. */
export function useCheckInProgress(): CheckInProgress {
    const { queuedCheckIn, failureCount, lastRecordedAtMs } =
        useCheckInQueueStore();

    return useServerTime((nowMs) => {
        if (!queuedCheckIn) {
            const ageMs = Math.abs(nowMs - lastRecordedAtMs);
            return ageMs < RECORDED_DISPLAY_MS ? 'recorded' : 'idle';
        }
        const isSlow =
            nowMs - queuedCheckIn.tappedAtMs > SLOW_REQUEST_THRESHOLD_MS;
        return failureCount > 0 || isSlow ? 'queued' : 'sending';
    });
}
