/** The addresses of the identity providers' APIs. */
export abstract class ProviderEndpoints {
    abstract googleKeysUrl: string;
    abstract googleTokenUrl: string;
    abstract appleKeysUrl: string;
    abstract appleTokenUrl: string;
    abstract appleRevokeUrl: string;
}

export const PROVIDER_ENDPOINTS: ProviderEndpoints = {
    googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    googleTokenUrl: 'https://oauth2.googleapis.com/token',
    appleKeysUrl: 'https://appleid.apple.com/auth/keys',
    appleTokenUrl: 'https://appleid.apple.com/auth/token',
    appleRevokeUrl: 'https://appleid.apple.com/auth/revoke',
};
