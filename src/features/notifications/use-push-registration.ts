import { updateDevice } from '@/src/api/generated/client';
import { useForegroundEffect } from '@/src/lib/use-foreground-effect';
import type { PushGateway } from '@/src/services/push-gateway';
import { useServices } from '@/src/services/services';
import { useAuthStore } from '@/src/stores/auth-store';
import { useMutation } from '@tanstack/react-query';

async function registerPushToken(pushGateway: PushGateway): Promise<void> {
    const pushToken = await pushGateway.register();
    const { session } = useAuthStore.getState();
    if (pushToken !== null && session) {
        await updateDevice(session.deviceId, { pushToken });
    }
}

/** Reminders are local, so a failure here only waits for the next foreground. */
export function usePushRegistration(): void {
    const { pushGateway } = useServices();
    const { mutate } = useMutation({ mutationFn: registerPushToken });
    useForegroundEffect(() => mutate(pushGateway));
}
