import { createPersistedStore } from './create-persisted-store';

interface ClockState {
    /** Server time minus device time. */
    clockOffsetMs: number;
}

export const useClockStore = createPersistedStore<ClockState>('clock', {
    clockOffsetMs: 0,
});
