import { isPermanentRefusal } from '@/src/api/api-error';
import type { UpdateUserDto } from '@/src/api/generated/client';
import { useUserQuery } from '@/src/features/user/use-user-query';
import { getCachedUser, updateUser } from '@/src/features/user/user-cache';
import { useLocale } from '@/src/i18n/i18n';
import { useThemeStore } from '@/src/stores/theme-store';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Returns an upload function. A failed upload is retried after each poll. */
function usePreferenceUpload(
    scopeId: string,
    uploadChanges: (changes: UpdateUserDto) => Promise<void>,
): (changes: UpdateUserDto) => void {
    const { dataUpdatedAt } = useUserQuery();
    const mutation = useMutation({
        mutationFn: uploadChanges,
        // Mutations in one scope run in order, so the last choice wins.
        scope: { id: scopeId },
    });
    const retryFailedUpload = useEffectEvent(() => {
        if (mutation.isError && !isPermanentRefusal(mutation.error)) {
            mutation.mutate(mutation.variables);
        }
    });

    useEffect(() => retryFailedUpload(), [dataUpdatedAt]);

    return mutation.mutate;
}

async function uploadTheme({ theme }: UpdateUserDto): Promise<void> {
    await updateUser({ theme });
    if (useThemeStore.getState().theme === theme) {
        useThemeStore.setState({ isSynced: true });
    }
}

/** Uploads a theme chosen on this device, or else adopts the account's. */
export function useThemeSync(): void {
    const { data: user, isSuccess: isOnline } = useUserQuery();
    const { theme, isSynced } = useThemeStore();
    const accountTheme = user?.theme;
    const startUpload = usePreferenceUpload('theme', uploadTheme);

    useEffect(() => {
        if (isOnline && !isSynced) {
            startUpload({ theme });
        }
    }, [isOnline, isSynced, theme, startUpload]);

    useEffect(() => {
        if (accountTheme && useThemeStore.getState().isSynced) {
            useThemeStore.setState({ theme: accountTheme });
        }
    }, [accountTheme]);
}

/**
 * Sets the language of the account's texts. It does not react to the account's
 * value, or two devices with different languages would alternate forever.
 */
export function useLocaleSync(): void {
    const { isSuccess: isOnline } = useUserQuery();
    const locale = useLocale();
    const startUpload = usePreferenceUpload('locale', updateUser);

    useEffect(() => {
        if (isOnline && getCachedUser()?.locale !== locale) {
            startUpload({ locale });
        }
    }, [isOnline, locale, startUpload]);
}
