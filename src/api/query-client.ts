import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import type {
    Persister,
    PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

export const queryKeys = {
    user: ['user'],
    relatives: ['relatives'],
    groups: ['groups'],
    invites: ['invites'],
    notificationPermissions: ['notification-permissions'],
} as const;

const STORAGE_KEY = 'munan.query-cache';
const PERSISTED_KEYS: unknown[] = [queryKeys.user[0], queryKeys.relatives[0]];

export const queryClient = new QueryClient({
    defaultOptions: {
        // The device's connectivity flag can be wrong, so always send.
        queries: { networkMode: 'always', retry: false, gcTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});

/**
 * Writes each change at once. createAsyncStoragePersister defers writes to a
 * timer, and a background task can be killed before that timer fires.
 */
const persister: Persister = {
    async persistClient(client) {
        // On a full disk the write fails, and the cache stays in memory.
        await Promise.allSettled([
            AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(client)),
        ]);
    },
    async restoreClient() {
        const json = await AsyncStorage.getItem(STORAGE_KEY);
        return json ? JSON.parse(json) : undefined;
    },
    removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

/** Stores what Home needs for a cold start without a network. */
export const persistOptions: PersistQueryClientOptions = {
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
        // The default filter drops the data of a query whose refresh failed.
        shouldDehydrateQuery: ({ queryKey, state }) =>
            PERSISTED_KEYS.includes(queryKey[0]) && state.data !== undefined,
    },
};
