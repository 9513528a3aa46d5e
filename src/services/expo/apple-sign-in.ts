import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import {
    APP_CALLBACK_URL,
    authorizeInBrowser,
    requireSignInValue,
} from './browser-authorization';
import type { Settings } from './settings';

const APPLE_DISCOVERY = {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
};

interface AppleTokens {
    idToken: string;
    authorizationCode: string;
}

function isCancellationError(error: unknown): boolean {
    return (
        error instanceof Error &&
        'code' in error &&
        error.code === 'ERR_REQUEST_CANCELED'
    );
}

export async function signInWithAppleOnIos(
    nonceHash: string,
): Promise<AppleTokens | null> {
    try {
        const { identityToken, authorizationCode } =
            await AppleAuthentication.signInAsync({ nonce: nonceHash });
        return {
            idToken: requireSignInValue(identityToken, 'id_token'),
            authorizationCode: requireSignInValue(authorizationCode, 'code'),
        };
    } catch (error) {
        if (isCancellationError(error)) {
            return null;
        }
        throw error;
    }
}

/** Apple posts the result to the server, which redirects it to the app. */
export async function signInWithAppleOnAndroid(
    nonceHash: string,
    settings: Settings,
): Promise<AppleTokens | null> {
    const request = new AuthRequest({
        clientId: settings.appleServicesId,
        redirectUri: `${settings.apiUrl}/auth/apple/callback`,
        responseType: 'code id_token',
        usePKCE: false,
        extraParams: { response_mode: 'form_post', nonce: nonceHash },
    });
    const parameters = await authorizeInBrowser(
        request,
        APPLE_DISCOVERY,
        APP_CALLBACK_URL,
    );
    if (!parameters) {
        return null;
    }
    return {
        idToken: requireSignInValue(parameters.id_token, 'id_token'),
        authorizationCode: requireSignInValue(parameters.code, 'code'),
    };
}
