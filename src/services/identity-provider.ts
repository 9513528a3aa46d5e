export type ProviderName = 'google' | 'apple';

export interface IdentityCredential {
    idToken: string;
    /** The raw nonce. The ID token carries its SHA-256 hash. */
    nonce: string;
    platform: 'ios' | 'android';
    /** Apple only. The server needs it to revoke the sign-in later. */
    authorizationCode?: string;
}

export interface IdentityProvider {
    /** Resolves to null when the user cancels. */
    signIn(providerName: ProviderName): Promise<IdentityCredential | null>;
}
