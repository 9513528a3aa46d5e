import { useUserQuery } from '@/src/features/user/use-user-query';
import { useServices } from '@/src/services/services';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openEmergency, removeFailureNotification } from './alert-actions';

/** Calls `onOpened` once the response or a later poll shows the emergency. */
export function useEmergencyMutation(
    onOpened: () => void,
): UseMutationResult<void, Error, void> {
    const { notificationScheduler } = useServices();
    const lastAlert = useUserQuery().data?.lastAlert;
    const [initialAlertId] = useState(lastAlert?.id);
    const mutation = useMutation({
        mutationFn: () => openEmergency(notificationScheduler),
        onSuccess: onOpened,
    });
    const wasResponseLost =
        mutation.isError &&
        lastAlert?.kind === 'emergency' &&
        lastAlert.resolvedAt === null &&
        lastAlert.id !== initialAlertId;

    useEffect(() => {
        if (wasResponseLost) {
            removeFailureNotification(notificationScheduler);
            onOpened();
        }
    }, [wasResponseLost, notificationScheduler, onOpened]);

    return mutation;
}
