import { createPersistedStore } from './create-persisted-store';

/** Records the prompts that the user has answered, so that none repeats. */
interface PromptState {
    hasAskedForNotifications: boolean;
    hasAskedForExactAlarms: boolean;
    sleepHoursOffer: 'not_due' | 'due' | 'answered';
    dismissedAlertId: string | null;
}

export const usePromptStore = createPersistedStore<PromptState>('prompts', {
    hasAskedForNotifications: false,
    hasAskedForExactAlarms: false,
    sleepHoursOffer: 'not_due',
    dismissedAlertId: null,
});
