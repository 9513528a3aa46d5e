import { createContext, use } from 'react';
import type { BackgroundRefresh } from './background-refresh';
import type { ContactPicker } from './contact-picker';
import type { IdentityProvider } from './identity-provider';
import type { NotificationScheduler } from './notification-scheduler';
import type { PushGateway } from './push-gateway';
import type { SystemActions } from './system-actions';
import type { TokenStorage } from './token-storage';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
    backgroundRefresh: BackgroundRefresh;
    contactPicker: ContactPicker;
    identityProvider: IdentityProvider;
    notificationScheduler: NotificationScheduler;
    pushGateway: PushGateway;
    systemActions: SystemActions;
    tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) {
        throw new Error('useServices requires a ServicesContext provider');
    }
    return services;
}
