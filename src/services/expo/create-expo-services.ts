import type { Services } from '@/src/services/services';
import { createExpoBackgroundRefresh } from './expo-background-refresh';
import { createExpoContactPicker } from './expo-contact-picker';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';
import { createExpoPushGateway } from './expo-push-gateway';
import { createExpoSystemActions } from './expo-system-actions';
import { createExpoTokenStorage } from './expo-token-storage';

/**
 * Call this once, synchronously, while the entry point loads. It defines a
 * background task, and a background launch mounts no React component.
 */
export function createExpoDeviceServices(): Omit<Services, 'identityProvider'> {
    return {
        backgroundRefresh: createExpoBackgroundRefresh(),
        contactPicker: createExpoContactPicker(),
        notificationScheduler: createExpoNotificationScheduler(),
        pushGateway: createExpoPushGateway(),
        systemActions: createExpoSystemActions(),
        tokenStorage: createExpoTokenStorage(),
    };
}
