import { configureHttpClient } from '@/src/api/http-client';
import { persistOptions } from '@/src/api/query-client';
import { endSession, restoreSession } from '@/src/features/auth/session';
import { flushCheckInQueue } from '@/src/features/check-in/check-in-queue';
import { handleConfirmAction } from '@/src/features/check-in/confirm-action-handler';
import {
    startNotificationSync,
    syncNotifications,
} from '@/src/features/notifications/notification-sync';
import { refetchUser } from '@/src/features/user/user-cache';
import type { Unsubscribe } from '@/src/services/push-gateway';
import type { Services } from '@/src/services/services';
import { useAuthStore } from '@/src/stores/auth-store';
import { focusManager } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

export interface AppSettings {
    apiUrl: string;
    services: Services;
}

async function refreshSchedule(services: Services): Promise<void> {
    await restoreSession(services);
    if (!useAuthStore.getState().session) {
        return;
    }
    await flushCheckInQueue();
    // Without a network the cached schedule stays in force.
    await refetchUser();
    await syncNotifications(services.notificationScheduler);
}

function subscribeToAppState(): Unsubscribe {
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
        focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
}

/**
 * Starts everything that works without a React tree. The operating system can
 * launch the bundle for a background task alone.
 */
export function startRuntime({ apiUrl, services }: AppSettings): Unsubscribe {
    const { backgroundRefresh, pushGateway } = services;
    configureHttpClient(apiUrl, () => endSession(services));
    void backgroundRefresh.register(() => refreshSchedule(services));

    const subscriptions = [
        subscribeToAppState(),
        persistQueryClientSubscribe(persistOptions),
        startNotificationSync(services.notificationScheduler),
        pushGateway.onReceive(() => refreshSchedule(services)),
        pushGateway.onAction((action) => handleConfirmAction(services, action)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
