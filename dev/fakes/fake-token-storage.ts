import type { Session, TokenStorage } from '@/src/services/token-storage';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fake.session';

/** Uses AsyncStorage, so that a session survives a reload. */
export class FakeTokenStorage implements TokenStorage {
    async readSession(): Promise<Session | null> {
        const json = await AsyncStorage.getItem(STORAGE_KEY);
        return json ? JSON.parse(json) : null;
    }

    async writeSession(session: Session): Promise<void> {
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
    }

    async deleteSession(): Promise<void> {
        await AsyncStorage.removeItem(STORAGE_KEY);
    }
}
