import { installNativeModule } from './install-native-module';

export const keychainItems = new Map<string, string>();

export const nativeSecureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: jest.fn(
        async (key: string) => keychainItems.get(key) ?? null,
    ),
    setValueWithKeyAsync: jest.fn(async (value: string, key: string) => {
        keychainItems.set(key, value);
    }),
    deleteValueWithKeyAsync: async (key: string) => keychainItems.delete(key),
};

installNativeModule('ExpoSecureStore', nativeSecureStore);
