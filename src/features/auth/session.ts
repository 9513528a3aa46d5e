import { clearNotifications } from '@/src/features/notifications/notification-sync';
import type { Services } from '@/src/services/services';
import type { Session } from '@/src/services/token-storage';
import { useAuthStore } from '@/src/stores/auth-store';
import { Mutex } from 'async-mutex';
import { clearStoredState, restoreStoredState } from './stored-state';

const sessionMutex = new Mutex();

/** Loads the stored state and session, unless they are already loaded. */
export function restoreSession({ tokenStorage }: Services): Promise<void> {
    return sessionMutex.runExclusive(async () => {
        const { status } = useAuthStore.getState();
        if (status === 'signed_in' || status === 'signed_out') {
            return;
        }
        if (status === 'restoring') {
            await restoreStoredState();
        }
        try {
            const session = await tokenStorage.readSession();
            useAuthStore.setState({
                status: session ? 'signed_in' : 'signed_out',
                session,
            });
        } catch {
            useAuthStore.setState({ status: 'unreadable' });
        }
    });
}

export function startSession(
    { tokenStorage }: Services,
    session: Session,
): Promise<void> {
    return sessionMutex.runExclusive(async () => {
        // An interrupted sign-out can leave the previous account's data behind.
        await clearStoredState();
        await tokenStorage.writeSession(session);
        useAuthStore.setState({ status: 'signed_in', session });
    });
}

/** Removes the account's session, data and notifications from this device. */
export function endSession(services: Services): Promise<void> {
    return sessionMutex.runExclusive(async () => {
        useAuthStore.setState({ status: 'signed_out', session: null });
        // A failure in one step must not prevent the others.
        await Promise.allSettled([
            services.tokenStorage.deleteSession(),
            clearStoredState(),
            clearNotifications(services.notificationScheduler),
        ]);
    });
}
