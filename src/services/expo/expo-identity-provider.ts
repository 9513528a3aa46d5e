import type {
    IdentityCredential,
    IdentityProvider,
} from '@/src/services/identity-provider';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';
import {
    signInWithAppleOnAndroid,
    signInWithAppleOnIos,
} from './apple-sign-in';
import {
    signInWithGoogleOnAndroid,
    signInWithGoogleOnIos,
} from './google-sign-in';
import type { Settings } from './settings';

const SIGN_IN_FLOWS = {
    google: { ios: signInWithGoogleOnIos, android: signInWithGoogleOnAndroid },
    apple: { ios: signInWithAppleOnIos, android: signInWithAppleOnAndroid },
};

export function createExpoIdentityProvider(
    settings: Settings,
): IdentityProvider {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';

    return {
        async signIn(providerName): Promise<IdentityCredential | null> {
            // The provider sees only the hash and the server requires the raw
            // nonce, so an intercepted ID token cannot create a session.
            const nonce = Crypto.randomUUID();
            const nonceHash = await Crypto.digestStringAsync(
                Crypto.CryptoDigestAlgorithm.SHA256,
                nonce,
            );
            const runSignInFlow = SIGN_IN_FLOWS[providerName][platform];
            const tokens = await runSignInFlow(nonceHash, settings);
            return tokens && { ...tokens, nonce, platform };
        },
    };
}
