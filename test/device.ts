import { FakeBackgroundRefresh } from '@/dev/fakes/fake-background-refresh';
import { FakeNotificationScheduler } from '@/dev/fakes/fake-notification-scheduler';
import { FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { FakeTokenStorage } from '@/dev/fakes/fake-token-storage';
import type { ContactPickResult } from '@/src/services/contact-picker';
import type { IdentityCredential } from '@/src/services/identity-provider';
import type { Services } from '@/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus } from 'react-native';
import { runAndFlush } from './clock';

const deviceEvents = new EventEmitter();

function createFakeServices() {
    return {
        backgroundRefresh: new FakeBackgroundRefresh(),
        contactPicker: {
            pickContact: jest.fn<Promise<ContactPickResult>, []>(),
        },
        identityProvider: {
            signIn: jest.fn<Promise<IdentityCredential | null>, [string]>(),
        },
        notificationScheduler: new FakeNotificationScheduler(),
        pushGateway: new FakePushGateway(),
        systemActions: {
            openSettings: jest.fn(async () => {}),
            openDialer: jest.fn(async () => {}),
            openSmsComposer: jest.fn(async () => {}),
            openShareSheet: jest.fn(async () => {}),
            setNativeTheme: jest.fn(),
        },
        tokenStorage: new FakeTokenStorage(),
    } satisfies Services;
}

/** Each service is replaced before each test, and survives an app restart. */
export const services = createFakeServices();

function addDeviceListener<Args extends unknown[]>(
    eventName: string,
    listener: (...args: Args) => void,
) {
    deviceEvents.on(eventName, listener);
    return { remove: () => deviceEvents.off(eventName, listener) };
}

export function setDeviceLanguage(languageCode: string): void {
    jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

/** Gives an English device with empty storage that allows notifications. */
export async function resetDevice(): Promise<void> {
    Object.assign(services, createFakeServices());
    jest.mocked(AppState.addEventListener).mockImplementation(
        addDeviceListener,
    );
    jest.mocked(addNetworkStateListener).mockImplementation((listener) =>
        addDeviceListener('network', listener),
    );
    setDeviceLanguage('en');
    await AsyncStorage.clear();
    await services.notificationScheduler.requestNotificationPermission();
}

export function setAppState(state: AppStateStatus): Promise<void> {
    return runAndFlush(() => deviceEvents.emit('change', state));
}

/** Sends the app to the background and brings it back. */
export async function reopenApp(): Promise<void> {
    await setAppState('background');
    await setAppState('active');
}

export function emitReconnect(): Promise<void> {
    return runAndFlush(() =>
        deviceEvents.emit('network', { isConnected: true }),
    );
}

export function getPendingNotificationIds(): string[] {
    return services.notificationScheduler.pendingNotifications.map(
        ({ id }) => id,
    );
}

export async function readStorageEntries(): Promise<[string, string][]> {
    const entries = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys(),
    );
    return entries.map(([key, value]) => [key, value ?? '']);
}

/** Makes keychain reads fail until the returned function is called. */
export function lockKeychain(): () => void {
    const readSession = jest
        .spyOn(services.tokenStorage, 'readSession')
        .mockRejectedValue(new Error('keychain is locked'));
    return () => readSession.mockRestore();
}
