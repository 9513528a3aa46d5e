import { AppState, Linking } from 'react-native';
import { installNativeModule } from './install-native-module';

/** Returns the URL that the browser ends on, or null if the user closes it. */
export const visitAuthorizationUrl = jest.fn<string | null, [URL]>();

export const nativeAppleAuthentication = { requestAsync: jest.fn() };

installNativeModule('ExpoAppleAuthentication', nativeAppleAuthentication);

installNativeModule('ExpoWebBrowser', {
    // iOS: ASWebAuthenticationSession completes on the scheme of `returnUrl`.
    async openAuthSessionAsync(url: string, returnUrl: string) {
        const finalUrl = visitAuthorizationUrl(new URL(url));
        return finalUrl?.startsWith(new URL(returnUrl).protocol)
            ? { type: 'success', url: finalUrl }
            : { type: 'cancel' };
    },
    // Android: a Custom Tab sends a deep link, then the app becomes active.
    async openBrowserAsync(url: string) {
        const finalUrl = visitAuthorizationUrl(new URL(url));
        setImmediate(() => {
            const onUrl = jest.mocked(Linking.addEventListener).mock
                .lastCall?.[1];
            const onAppStateChange = jest.mocked(AppState.addEventListener).mock
                .lastCall?.[1];
            if (finalUrl) {
                onUrl?.({ url: finalUrl });
            }
            onAppStateChange?.('active');
        });
        return { type: 'opened' };
    },
});

/** Makes the provider redirect with `parameters` and the request's state. */
export function stubRedirect(
    callbackUrl: string,
    parameters: Record<string, string>,
): void {
    visitAuthorizationUrl.mockImplementation((authorizationUrl) => {
        const state = authorizationUrl.searchParams.get('state') ?? '';
        return `${callbackUrl}?${new URLSearchParams({ state, ...parameters })}`;
    });
}

export function getAuthorizationRequest(): Record<string, string> {
    const [url] = visitAuthorizationUrl.mock.lastCall!;
    return {
        endpoint: url.origin + url.pathname,
        ...Object.fromEntries(url.searchParams),
    };
}
