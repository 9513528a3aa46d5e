import {
    keychainItems,
    nativeSecureStore,
} from './test-support/fake-native-secure-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createExpoTokenStorage } from './expo-token-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);

const session = { sessionToken: 'session-token', deviceId: 'device-1' };
const tokenStorage = createExpoTokenStorage();

/** An iOS reinstall erases AsyncStorage and keeps the keychain. */
async function reinstallApp() {
    await AsyncStorage.clear();
}

beforeEach(async () => {
    keychainItems.clear();
    await AsyncStorage.clear();
});

it('returns null before the first sign-in', async () => {
    expect(await tokenStorage.readSession()).toBeNull();
});

it('returns the written session after a restart', async () => {
    await tokenStorage.writeSession(session);

    expect(await createExpoTokenStorage().readSession()).toEqual(session);
});

it('keeps the session readable while the device is locked', async () => {
    await tokenStorage.writeSession(session);

    expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith(
        JSON.stringify(session),
        'munan.session',
        {
            keychainAccessible:
                nativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
    );
});

it('returns null after the session is deleted', async () => {
    await tokenStorage.writeSession(session);

    await tokenStorage.deleteSession();

    expect(await tokenStorage.readSession()).toBeNull();
});

it('rejects when the keychain is unreadable', async () => {
    await tokenStorage.writeSession(session);
    nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(
        new Error('User interaction is not allowed'),
    );

    await expect(tokenStorage.readSession()).rejects.toThrow(
        'User interaction is not allowed',
    );
});

it('keeps the session after a failed read', async () => {
    await tokenStorage.writeSession(session);
    nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(
        new Error('User interaction is not allowed'),
    );

    await Promise.allSettled([tokenStorage.readSession()]);

    expect(await tokenStorage.readSession()).toEqual(session);
});

it('ignores the session of a previous installation', async () => {
    await tokenStorage.writeSession(session);

    await reinstallApp();

    expect(await tokenStorage.readSession()).toBeNull();
});

it('ignores the session of a previous installation after a failed write', async () => {
    await tokenStorage.writeSession(session);
    await reinstallApp();
    nativeSecureStore.setValueWithKeyAsync.mockRejectedValueOnce(
        new Error('I/O error'),
    );

    await Promise.allSettled([
        tokenStorage.writeSession({ ...session, deviceId: 'device-2' }),
    ]);

    expect(await tokenStorage.readSession()).toBeNull();
});
