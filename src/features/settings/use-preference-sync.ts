import { useUserQuery } from '@/src/features/user/use-user-query';
import { getCachedUser, updateUser } from '@/src/features/user/user-cache';
import { useLocale } from '@/src/i18n/i18n';
import { useThemeStore } from '@/src/stores/theme-store';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Uploads a theme chosen on this device, or else adopts the account's. */
export function useThemeSync(): void {
    const { data: user, isSuccess: isOnline } = useUserQuery();
    const { theme, isSynced } = useThemeStore();
    const accountTheme = user?.theme;
    const { mutate } = useMutation({
        mutationFn: updateUser,
        // Mutations in one scope run in order, so the last choice wins.
        scope: { id: 'theme' },
    });

    useEffect(() => {
        if (isOnline && !isSynced) {
            mutate(
                { theme },
                { onSuccess: () => useThemeStore.setState({ isSynced: true }) },
            );
        }
    }, [isOnline, isSynced, theme, mutate]);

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
    const { mutate } = useMutation({ mutationFn: updateUser });

    useEffect(() => {
        if (isOnline && getCachedUser()?.locale !== locale) {
            mutate({ locale });
        }
    }, [isOnline, locale, mutate]);
}
