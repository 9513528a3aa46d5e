import { persistOptions, queryClient } from '@/src/api/query-client';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';
import { useClockStore } from '@/src/stores/clock-store';
import { useNotificationStore } from '@/src/stores/notification-store';
import { usePromptStore } from '@/src/stores/prompt-store';
import { useThemeStore } from '@/src/stores/theme-store';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

interface StoreHandle {
    getInitialState(): object;
    setState(state: object): unknown;
    persist: { rehydrate(): Promise<void> | void };
}

const PERSISTED_STORES: StoreHandle[] = [
    useCheckInQueueStore,
    useClockStore,
    useNotificationStore,
    usePromptStore,
    useThemeStore,
];

/** Loads the stores and the query cache. An unreadable entry keeps its default. */
export async function restoreStoredState(): Promise<void> {
    await Promise.allSettled([
        persistQueryClientRestore(persistOptions),
        ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    ]);
}

export async function clearStoredState(): Promise<void> {
    queryClient.clear();
    await Promise.all([
        persistOptions.persister.removeClient(),
        ...PERSISTED_STORES.map((store) =>
            store.setState(store.getInitialState()),
        ),
    ]);
}
