import { exchangeGoogleCode } from '@/src/api/generated/client';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import {
    APP_CALLBACK_URL,
    authorizeInBrowser,
    requireSignInValue,
} from './browser-authorization';
import type { Settings } from './settings';

const GOOGLE_DISCOVERY = {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

interface GoogleClient {
    clientId: string;
    redirectUri: string;
}

interface AuthorizationGrant {
    code: string;
    codeVerifier: string;
}

interface GoogleTokens {
    idToken: string;
}

async function requestAuthorizationGrant(
    client: GoogleClient,
    returnUrl: string,
    nonceHash: string,
): Promise<AuthorizationGrant | null> {
    const request = new AuthRequest({
        ...client,
        // The server stores only the subject, so no email or profile scope.
        scopes: ['openid'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce: nonceHash },
    });
    const parameters = await authorizeInBrowser(
        request,
        GOOGLE_DISCOVERY,
        returnUrl,
    );
    if (!parameters) {
        return null;
    }
    return {
        code: requireSignInValue(parameters.code, 'code'),
        codeVerifier: requireSignInValue(request.codeVerifier, 'code_verifier'),
    };
}

export async function signInWithGoogleOnIos(
    nonceHash: string,
    settings: Settings,
): Promise<GoogleTokens | null> {
    // The redirect scheme of an iOS client is its id in reverse DNS notation.
    const scheme = settings.googleIosClientId.split('.').reverse().join('.');
    const client = {
        clientId: settings.googleIosClientId,
        redirectUri: `${scheme}:/oauthredirect`,
    };
    const grant = await requestAuthorizationGrant(
        client,
        client.redirectUri,
        nonceHash,
    );
    if (!grant) {
        return null;
    }
    const { idToken } = await exchangeCodeAsync(
        {
            ...client,
            code: grant.code,
            extraParams: { code_verifier: grant.codeVerifier },
        },
        GOOGLE_DISCOVERY,
    );
    return { idToken: requireSignInValue(idToken, 'id_token') };
}

/**
 * Google refuses custom-scheme redirects on Android, so this flow uses the Web
 * client. The server holds that client's secret and exchanges the code.
 */
export async function signInWithGoogleOnAndroid(
    nonceHash: string,
    settings: Settings,
): Promise<GoogleTokens | null> {
    const client = {
        clientId: settings.googleWebClientId,
        redirectUri: `${settings.apiUrl}/auth/google/callback`,
    };
    const grant = await requestAuthorizationGrant(
        client,
        APP_CALLBACK_URL,
        nonceHash,
    );
    if (!grant) {
        return null;
    }
    return exchangeGoogleCode(grant);
}
