import { useUserQuery } from '@/src/features/user/use-user-query';
import { useForegroundEffect } from '@/src/lib/use-foreground-effect';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { flushCheckInQueue } from './check-in-queue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends a queued tap with backoff, on reconnect and on each foreground. */
export function useCheckInRetry(): void {
    const failureCount = useCheckInQueueStore((state) => state.failureCount);
    const isServerReachable = useUserQuery().isSuccess;

    useForegroundEffect(flushCheckInQueue);

    // The end of a server outage raises no network event.
    useEffect(() => {
        if (isServerReachable) {
            void flushCheckInQueue();
        }
    }, [isServerReachable]);

    useEffect(() => {
        if (failureCount === 0) {
            return undefined;
        }
        const delayMs = Math.min(
            FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
            MAX_RETRY_DELAY_MS,
        );
        const timer = setTimeout(flushCheckInQueue, delayMs);
        return () => clearTimeout(timer);
    }, [failureCount]);

    useEffect(() => {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) {
                void flushCheckInQueue();
            }
        });
        return () => subscription.remove();
    }, []);
}
