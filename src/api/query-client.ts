import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

export const queryKeys = {
    user: ['user'],
    relatives: ['relatives'],
    groups: ['groups'],
    invites: ['invites'],
    notificationPermissions: ['notification-permissions'],
} as const;

const PERSISTED_KEYS: unknown[] = [queryKeys.user[0], queryKeys.relatives[0]];

export const queryClient = new QueryClient({
    defaultOptions: {
        // The device's connectivity flag can be wrong, so always send.
        queries: { networkMode: 'always', retry: false, gcTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});

/** Stores what Home needs for a cold start without a network. */
export const persistOptions: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: 'munan.query-cache',
    }),
    maxAge: Infinity,
    dehydrateOptions: {
        // The default filter drops the data of a query whose refresh failed.
        shouldDehydrateQuery: ({ queryKey, state }) =>
            PERSISTED_KEYS.includes(queryKey[0]) && state.data !== undefined,
    },
};
