export interface Settings {
    /** An https URL without a trailing slash. */
    apiUrl: string;
    googleIosClientId: string;
    googleWebClientId: string;
    appleServicesId: string;
}

/** Reads the EXPO_PUBLIC_ variables. Throws an error that names invalid ones. */
export function readSettings(): Settings {
    // Metro inlines only literal process.env.EXPO_PUBLIC_* expressions.
    const variables = {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? '',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
            process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
        EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID:
            process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
        EXPO_PUBLIC_APPLE_SERVICES_ID:
            process.env.EXPO_PUBLIC_APPLE_SERVICES_ID ?? '',
    };

    const missingNames = Object.entries(variables)
        .filter(([, value]) => value === '')
        .map(([name]) => name);
    if (missingNames.length > 0) {
        throw new Error(
            `Missing environment variables: ${missingNames.join(', ')}. See .env.example.`,
        );
    }

    // Release builds block cleartext HTTP, and both providers require https
    // for the callback URLs that are derived from this value.
    const apiUrl = variables.EXPO_PUBLIC_API_URL;
    if (!/^https:\/\/[^\s?#]+$/.test(apiUrl)) {
        throw new Error(
            `EXPO_PUBLIC_API_URL must be an https URL without a query, received "${apiUrl}"`,
        );
    }

    return {
        apiUrl: apiUrl.replace(/\/+$/, ''),
        googleIosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        googleWebClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        appleServicesId: variables.EXPO_PUBLIC_APPLE_SERVICES_ID,
    };
}
