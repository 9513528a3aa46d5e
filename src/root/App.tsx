import { queryClient } from '@/src/api/query-client';
import { ToastHost } from '@/src/components/ui/ToastHost';
import { restoreSession } from '@/src/features/auth/session';
import { applyDeviceLocale } from '@/src/i18n/i18n';
import { useForegroundEffect } from '@/src/lib/use-foreground-effect';
import { SignedInNavigator } from '@/src/navigation/SignedInNavigator';
import { RenderErrorScreen } from '@/src/screens/recovery/RenderErrorScreen';
import { UnreadableSessionScreen } from '@/src/screens/recovery/UnreadableSessionScreen';
import { SignInScreen } from '@/src/screens/sign-in/SignInScreen';
import { ServicesContext, type Services } from '@/src/services/services';
import { useAuthStore } from '@/src/stores/auth-store';
import { fontAssets } from '@/src/styles/typography';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AccountSync } from './AccountSync';
import { ThemeProvider } from './ThemeProvider';

export function App({
    services,
    children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
    const authStatus = useAuthStore((state) => state.status);
    const [areFontsLoaded, fontError] = useFonts({
        ...fontAssets,
        ...Ionicons.font,
    });
    // The stored theme is known by then, so the first frame has its colours.
    const isReady =
        authStatus !== 'restoring' && (areFontsLoaded || fontError !== null);

    useForegroundEffect(applyDeviceLocale);
    useForegroundEffect(() => restoreSession(services));
    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ThemeProvider>
                        {authStatus === 'signed_in' && <AccountSync />}
                        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                            {authStatus === 'signed_in' && (
                                <SignedInNavigator />
                            )}
                            {authStatus === 'signed_out' && <SignInScreen />}
                            {authStatus === 'unreadable' && (
                                <UnreadableSessionScreen />
                            )}
                        </ErrorBoundary>
                        {children}
                        <ToastHost />
                    </ThemeProvider>
                </SafeAreaProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
}
