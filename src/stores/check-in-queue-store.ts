import { createPersistedStore } from './create-persisted-store';

export interface QueuedCheckIn {
    /** Constant across retries, so that the server records the tap once. */
    id: string;
    source: 'button' | 'notification';
    /** Epoch milliseconds on the server clock. */
    tappedAtMs: number;
}

interface CheckInQueueState {
    /** Only the latest tap matters, so the queue holds one. */
    queuedCheckIn: QueuedCheckIn | null;
    /** Failed attempts to send `queuedCheckIn`. */
    failureCount: number;
    /** When the server last recorded a tap from this device, or 0. */
    lastRecordedAtMs: number;
    lastActionNotificationId: string | null;
}

export const useCheckInQueueStore = createPersistedStore<CheckInQueueState>(
    'check-in-queue',
    {
        queuedCheckIn: null,
        failureCount: 0,
        lastRecordedAtMs: 0,
        lastActionNotificationId: null,
    },
);
