import type { IdentityProvider } from '@/src/services/identity-provider';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createIdToken } from './dev-api';

export const TEST_SUBJECTS = ['sunja', 'haeun', 'minjun'] as const;

/** Any subject is valid: the server creates its account at the first sign-in. */
export const useTestLoginStore = create<{ subject: string }>(() => ({
    subject: TEST_SUBJECTS[0],
}));

/** Gets a signed ID token from the dev server instead of Google or Apple. */
export const testIdentityProvider: IdentityProvider = {
    async signIn(providerName) {
        const { subject } = useTestLoginStore.getState();
        return {
            ...(await createIdToken(providerName, subject)),
            platform: Platform.OS === 'ios' ? 'ios' : 'android',
        };
    },
};
