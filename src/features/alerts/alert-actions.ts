import {
    createEmergencyAlert,
    sendResolutionSms,
} from '@/src/api/generated/client';
import { discardQueuedCheckIn } from '@/src/features/check-in/check-in-queue';
import { mutateUser } from '@/src/features/user/user-cache';

export const EMERGENCY_PHONE_NUMBER = '119';

/** Never queued: the caller offers other ways to get help when it rejects. */
export function openEmergency(): Promise<void> {
    // Sent later, the tap would resolve the emergency.
    discardQueuedCheckIn();
    return mutateUser(createEmergencyAlert);
}

export function requestResolutionSms(alertId: string): Promise<void> {
    return mutateUser(() => sendResolutionSms(alertId));
}
