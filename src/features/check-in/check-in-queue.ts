import { ApiError, isPermanentRefusal } from '@/src/api/api-error';
import { createCheckIn } from '@/src/api/generated/client';
import { getServerNowMs } from '@/src/features/time/server-clock';
import { getCachedUser, mutateUser } from '@/src/features/user/user-cache';
import { i18n } from '@/src/i18n/i18n';
import { showToast } from '@/src/lib/toast';
import { useAuthStore } from '@/src/stores/auth-store';
import {
    useCheckInQueueStore,
    type QueuedCheckIn,
} from '@/src/stores/check-in-queue-store';
import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { randomUUID } from 'expo-crypto';

const flushMutex = new Mutex();

/**
 * The server refuses a tap from before a pause or an emergency. An inexact
 * clock offset must not date a tap before one that this device already shows.
 */
function computeTapTimeMs(): number {
    const user = getCachedUser();
    const knownTimesMs = [user?.lastCheckInAt, user?.lastAlert?.openedAt].map(
        (timestamp) => (timestamp ? Date.parse(timestamp) : 0),
    );
    return Math.max(getServerNowMs(), ...knownTimesMs);
}

/** Stores a tap, replacing any queued one. */
export async function enqueueCheckIn(
    source: QueuedCheckIn['source'],
): Promise<void> {
    const storageWrite = useCheckInQueueStore.setState({
        queuedCheckIn: {
            id: randomUUID(),
            source,
            tappedAtMs: computeTapTimeMs(),
        },
        failureCount: 0,
    });
    // On a full disk the write fails, and the tap is sent from memory.
    await Promise.allSettled([storageWrite]);
}

export function discardQueuedCheckIn(): void {
    useCheckInQueueStore.setState({ queuedCheckIn: null, failureCount: 0 });
}

/** Keeps a newer tap that replaced `checkIn` while it was being sent. */
function dequeueCheckIn(checkIn: QueuedCheckIn): void {
    if (useCheckInQueueStore.getState().queuedCheckIn?.id === checkIn.id) {
        discardQueuedCheckIn();
    }
}

/**
 * A tap older than one cycle is no evidence that the user is well now. Sent
 * from the background it could cancel a true alert, so it waits until the user
 * opens the app.
 */
function requiresForeground({ tappedAtMs }: QueuedCheckIn): boolean {
    const user = getCachedUser();
    return (
        user !== undefined &&
        getServerNowMs() - tappedAtMs > hoursToMilliseconds(user.cycleHours)
    );
}

function showRefusalToast(error: unknown): void {
    // In an emergency, the toast must not ask the user to confirm again.
    if (error instanceof ApiError && error.code === 'CHECK_IN_SUPERSEDED') {
        showToast('info', i18n.t('errors.codes.CHECK_IN_SUPERSEDED'));
    } else {
        showToast('error', i18n.t('home.checkInRefused'));
    }
}

/** Sends the queued tap, if any. Calls run one at a time and never reject. */
export function flushCheckInQueue(): Promise<void> {
    return flushMutex.runExclusive(async () => {
        const { queuedCheckIn } = useCheckInQueueStore.getState();
        const { session } = useAuthStore.getState();
        if (!queuedCheckIn || !session) {
            return;
        }
        if (requiresForeground(queuedCheckIn) && !focusManager.isFocused()) {
            return;
        }

        const { id, source, tappedAtMs } = queuedCheckIn;
        try {
            await mutateUser(() =>
                createCheckIn({
                    id,
                    source,
                    deviceId: session.deviceId,
                    tappedAt: new Date(tappedAtMs).toISOString(),
                }),
            );
            dequeueCheckIn(queuedCheckIn);
            useCheckInQueueStore.setState({
                lastRecordedAtMs: getServerNowMs(),
            });
        } catch (error) {
            if (isPermanentRefusal(error)) {
                dequeueCheckIn(queuedCheckIn);
                showRefusalToast(error);
                return;
            }
            useCheckInQueueStore.setState(({ failureCount }) => ({
                failureCount: failureCount + 1,
            }));
        }
    });
}

/**
 * Runs `recordCheckIn` in place of the queued tap, so that the tap cannot reach
 * the server after it. The tap stays queued when `recordCheckIn` rejects.
 */
export function supersedeQueuedCheckIn(
    recordCheckIn: () => Promise<void>,
): Promise<void> {
    return flushMutex.runExclusive(async () => {
        const { queuedCheckIn } = useCheckInQueueStore.getState();
        await recordCheckIn();
        if (queuedCheckIn) {
            dequeueCheckIn(queuedCheckIn);
        }
    });
}

export async function submitButtonCheckIn(): Promise<void> {
    await enqueueCheckIn('button');
    await flushCheckInQueue();
}
