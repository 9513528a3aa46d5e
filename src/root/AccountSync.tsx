import { useCheckInRetry } from '@/src/features/check-in/use-check-in-retry';
import { useNotificationSync } from '@/src/features/notifications/use-notification-sync';
import { usePushRegistration } from '@/src/features/notifications/use-push-registration';
import {
    useLocaleSync,
    useThemeSync,
} from '@/src/features/settings/use-preference-sync';
import { useUserPolling } from '@/src/features/user/use-user-query';

/** Keeps the device and the account in step without re-rendering a screen. */
export function AccountSync(): null {
    useUserPolling();
    useCheckInRetry();
    useNotificationSync();
    usePushRegistration();
    useThemeSync();
    useLocaleSync();
    return null;
}
