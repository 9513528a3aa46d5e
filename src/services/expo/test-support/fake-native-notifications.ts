// Mirrors ExpoSchedulingDelegate.kt, SchedulerModule.swift and the emitter
// modules of expo-notifications 58.1.

import { Platform } from 'react-native';
import { installNativeModule } from './install-native-module';

type NativeTrigger =
    { type: 'date'; timestamp: number } | { type: 'channel' } | null;

interface NativeRequest {
    identifier: string;
    content: object;
    trigger: NativeTrigger;
}

export const pendingRequests = new Map<string, NativeRequest>();
export const presentedRequests = new Map<string, NativeRequest>();
export const channels = new Map<string, object>();
let storedResponse: object | null = null;

async function scheduleRequest(
    identifier: string,
    content: object,
    trigger: NativeTrigger,
): Promise<string> {
    const request = { identifier, content, trigger };
    if (trigger?.type !== 'date') {
        presentedRequests.set(identifier, request);
        return identifier;
    }
    const truncatedTimestamp = Math.floor(trigger.timestamp / 1000) * 1000;
    if (Platform.OS === 'ios' && truncatedTimestamp <= Date.now()) {
        throw new Error('time interval must be greater than 0');
    }
    if (trigger.timestamp >= Date.now()) {
        pendingRequests.set(identifier, request);
    }
    return identifier;
}

export const nativeNotifications = {
    scheduleNotificationAsync: jest.fn(scheduleRequest),
    setNotificationCategoryAsync: jest.fn(),
    handleNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    requestExactAlarmPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
};

// Function names are unique across the modules, so they share one object.
const members = {
    ...nativeNotifications,
    getAllScheduledNotificationsAsync: async () => [
        ...pendingRequests.values(),
    ],
    cancelScheduledNotificationAsync: async (id: string) =>
        pendingRequests.delete(id),
    dismissNotificationAsync: async (id: string) =>
        presentedRequests.delete(id),
    dismissAllNotificationsAsync: async () => presentedRequests.clear(),
    setNotificationChannelAsync: async (id: string, channel: object) =>
        channels.set(id, channel),
    getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
    getRegistrationInfoAsync: async () => null,
    getLastNotificationResponse: () => storedResponse,
    clearLastNotificationResponse: () => {
        storedResponse = null;
    },
};

installNativeModule('ExpoBackgroundNotificationTasksModule', members);
installNativeModule('ExpoNotificationCategoriesModule', members);
installNativeModule('ExpoNotificationChannelManager', members);
installNativeModule('ExpoNotificationPermissionsModule', members);
installNativeModule('ExpoNotificationPresenter', members);
installNativeModule('ExpoNotificationScheduler', members);
installNativeModule('ExpoPushTokenManager', members);
installNativeModule('NotificationsServerRegistrationModule', members);
installNativeModule('ExpoNotificationChannelGroupManager', {});
installNativeModule('ExpoTopicSubscriptionModule', {});
const emitter = installNativeModule('ExpoNotificationsEmitter', members);
const handlerEmitter = installNativeModule(
    'ExpoNotificationsHandlerModule',
    members,
);

function buildNotification(identifier: string): object {
    return {
        date: Date.now(),
        request: { identifier, content: {}, trigger: null },
    };
}

export function buildResponse(
    actionIdentifier: string,
    notificationId: string,
): object {
    return {
        actionIdentifier,
        notification: buildNotification(notificationId),
    };
}

/** Stores the response, then sends it to the listeners that exist. */
export function emitResponse(response: object): void {
    storedResponse = response;
    emitter.emit('onDidReceiveNotificationResponse', response);
}

export function emitForegroundNotification(id: string): void {
    const notification = buildNotification(id);
    emitter.emit('onDidReceiveNotification', notification);
    handlerEmitter.emit('onHandleNotification', { id, notification });
}

export function resetNativeNotifications(): void {
    pendingRequests.clear();
    presentedRequests.clear();
    channels.clear();
    emitter.removeAllListeners();
    storedResponse = null;
}
