import { CONFIRM_ACTION_ID } from '@/server/src/push/notification-content';
import type {
    ConfirmAction,
    PushGateway,
    Unsubscribe,
} from '@/src/services/push-gateway';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'notification-event';
const PUSH_TOKEN_TIMEOUT_MS = 10_000;

/** The request rejects on Android without Firebase and can hang on iOS. */
function getPushToken(): Promise<string | null> {
    return new Promise((resolve) => {
        const timeoutId = setTimeout(
            () => resolve(null),
            PUSH_TOKEN_TIMEOUT_MS,
        );
        Notifications.getDevicePushTokenAsync()
            .then((pushToken) => resolve(pushToken.data))
            .catch(() => resolve(null))
            .finally(() => clearTimeout(timeoutId));
    });
}

export function createExpoPushGateway(): PushGateway {
    const receiveListeners = new Set<() => Promise<void>>();
    const actionListeners = new Set<(action: ConfirmAction) => Promise<void>>();

    async function dispatchReceive(): Promise<void> {
        await Promise.all([...receiveListeners].map((listener) => listener()));
    }

    async function dispatchResponse(
        response: Notifications.NotificationResponse | null,
    ): Promise<void> {
        if (
            response?.actionIdentifier !== CONFIRM_ACTION_ID ||
            actionListeners.size === 0
        ) {
            return;
        }
        // A response that stays stored would check in again after a reload.
        Notifications.clearLastNotificationResponse();
        const notificationId = response.notification.request.identifier;
        await Promise.all(
            [...actionListeners].map((listener) =>
                listener({ notificationId }),
            ),
        );
    }

    // Runs for a remote push, and on Android for an action that is tapped
    // while the app is in the background or terminated. The system can freeze
    // the process as soon as the task returns.
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(
        TASK_NAME,
        async ({ data }) => {
            if ('actionIdentifier' in data) {
                await dispatchResponse(data);
            } else {
                await dispatchReceive();
            }
            return Notifications.BackgroundNotificationTaskResult.NewData;
        },
    );
    void Notifications.registerTaskAsync(TASK_NAME);
    Notifications.addNotificationReceivedListener(dispatchReceive);
    Notifications.addNotificationResponseReceivedListener(dispatchResponse);

    return {
        register: getPushToken,
        onReceive(listener): Unsubscribe {
            receiveListeners.add(listener);
            return () => receiveListeners.delete(listener);
        },
        onTap(listener): Unsubscribe {
            const subscription =
                Notifications.addNotificationResponseReceivedListener(listener);
            return () => subscription.remove();
        },
        onAction(listener): Unsubscribe {
            actionListeners.add(listener);
            // The tap that launched the app precedes every listener. The
            // microtask lets the entry point finish loading first.
            queueMicrotask(() =>
                dispatchResponse(Notifications.getLastNotificationResponse()),
            );
            return () => actionListeners.delete(listener);
        },
    };
}
