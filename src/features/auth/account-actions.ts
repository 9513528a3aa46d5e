import {
    deleteDevice,
    deleteMe,
    signInWithApple,
    signInWithGoogle,
} from '@/src/api/generated/client';
import { flushCheckInQueue } from '@/src/features/check-in/check-in-queue';
import type { ProviderName } from '@/src/services/identity-provider';
import type { Services } from '@/src/services/services';
import { useAuthStore } from '@/src/stores/auth-store';
import { endSession, startSession } from './session';

/** Does nothing when the user cancels the provider's prompt. */
export async function signIn(
    services: Services,
    providerName: ProviderName,
): Promise<void> {
    const credential = await services.identityProvider.signIn(providerName);
    if (!credential) {
        return;
    }
    const session =
        providerName === 'google'
            ? await signInWithGoogle(credential)
            : await signInWithApple(credential);
    await startSession(services, session);
}

export async function signOut(services: Services): Promise<void> {
    await flushCheckInQueue();
    const { session } = useAuthStore.getState();
    if (session) {
        await deleteDevice(session.deviceId);
    }
    await endSession(services);
}

export async function deleteAccount(services: Services): Promise<void> {
    await deleteMe();
    await endSession(services);
}
