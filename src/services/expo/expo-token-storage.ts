import type { Session, TokenStorage } from '@/src/services/token-storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'munan.session';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a
// session without this marker belongs to a previous installation.
const INSTALL_MARKER_KEY = 'munan.install-marker';

export function createExpoTokenStorage(): TokenStorage {
    return {
        async readSession(): Promise<Session | null> {
            const installMarker =
                await AsyncStorage.getItem(INSTALL_MARKER_KEY);
            if (installMarker === null) {
                return null;
            }
            const sessionJson = await SecureStore.getItemAsync(SESSION_KEY);
            return sessionJson === null
                ? null
                : (JSON.parse(sessionJson) as Session);
        },
        async writeSession(session): Promise<void> {
            await SecureStore.setItemAsync(
                SESSION_KEY,
                JSON.stringify(session),
                {
                    // Background tasks read the session while the device is locked.
                    keychainAccessible:
                        SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
                },
            );
            // Written last, so that a failed keychain write cannot expose the
            // session of a previous installation.
            await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
        },
        async deleteSession(): Promise<void> {
            await SecureStore.deleteItemAsync(SESSION_KEY);
        },
    };
}
