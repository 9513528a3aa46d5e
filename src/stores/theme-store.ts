import type { Theme } from '@/src/api/generated/client';
import { createPersistedStore } from './create-persisted-store';

interface ThemeState {
    theme: Theme;
    /** False from a change on this device until the server has stored it. */
    isSynced: boolean;
}

export const useThemeStore = createPersistedStore<ThemeState>('theme', {
    theme: 'system',
    isSynced: true,
});
