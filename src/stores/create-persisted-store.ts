import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    create,
    type Mutate,
    type StoreApi,
    type UseBoundStore,
} from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type PersistedStore<State> = UseBoundStore<
    Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

/**
 * Creates a store that AsyncStorage mirrors. `restoreStoredState` loads it, and
 * awaiting its `setState` waits for the write.
 */
export function createPersistedStore<State extends object>(
    name: string,
    initialState: State,
): PersistedStore<State> {
    return create<State>()(
        persist(() => initialState, {
            name: `munan.${name}`,
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        }),
    );
}
