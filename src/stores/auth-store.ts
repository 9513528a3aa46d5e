import type { Session } from '@/src/services/token-storage';
import { create } from 'zustand';

interface AuthState {
    /** `unreadable` means that the keychain failed, so the state is unknown. */
    status: 'restoring' | 'unreadable' | 'signed_out' | 'signed_in';
    session: Session | null;
}

export const useAuthStore = create<AuthState>(() => ({
    status: 'restoring',
    session: null,
}));
