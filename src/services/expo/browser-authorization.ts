import type { AuthDiscoveryDocument, AuthRequest } from 'expo-auth-session';
import * as WebBrowser from 'expo-web-browser';

/** Where the server's Google and Apple callback routes redirect the browser. */
export const APP_CALLBACK_URL = 'munan://auth/callback';

// What Google and Apple return when the user declines on the consent page.
const CANCELLATION_ERROR_CODES = ['access_denied', 'user_cancelled_authorize'];

type CallbackParameters = Record<string, string>;

/**
 * Resolves to the callback's parameters, or to null when the user cancels.
 * AuthRequest.promptAsync waits for `redirectUri`, which is not `returnUrl`
 * when the provider redirects through the server.
 */
export async function authorizeInBrowser(
    request: AuthRequest,
    discovery: AuthDiscoveryDocument,
    returnUrl: string,
): Promise<CallbackParameters | null> {
    const authorizationUrl = await request.makeAuthUrlAsync(discovery);
    const browserResult = await WebBrowser.openAuthSessionAsync(
        authorizationUrl,
        returnUrl,
    );
    if (browserResult.type !== 'success') {
        return null;
    }

    // parseReturnUrl also verifies the `state` parameter.
    const result = request.parseReturnUrl(browserResult.url);
    if (result.type === 'success') {
        return result.params;
    }
    const errorCode =
        result.type === 'error' && result.error
            ? result.error.code
            : result.type;
    if (CANCELLATION_ERROR_CODES.includes(errorCode)) {
        return null;
    }
    throw new Error(`Authorization failed with error code ${errorCode}`);
}

export function requireSignInValue(
    value: string | null | undefined,
    name: string,
): string {
    if (!value) {
        throw new Error(`Sign-in produced no ${name}`);
    }
    return value;
}
