import { Injectable, Logger } from '@nestjs/common';
import {
    createRemoteJWKSet,
    errors,
    type JWTPayload,
    jwtVerify,
    type JWTVerifyGetKey,
} from 'jose';
import { ProviderEndpoints } from '../config/provider-endpoints.js';
import { Settings } from '../config/settings.js';
import type { IdentityProvider } from '../database/schema/index.js';
import { ApiException } from '../errors/api.exception.js';
import type { SignInDto } from './auth.dto.js';
import { computeSha256 } from './sha256.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUER = 'https://accounts.google.com';

export interface Identity {
    provider: IdentityProvider;
    subject: string;
    clientId: string;
}

interface ProviderRules {
    getKey: JWTVerifyGetKey;
    issuer: string[];
    audience: string[];
}

@Injectable()
export class IdTokenVerifier {
    private readonly logger = new Logger(IdTokenVerifier.name);
    private readonly rulesByProvider: Record<IdentityProvider, ProviderRules>;

    constructor(settings: Settings, endpoints: ProviderEndpoints) {
        this.rulesByProvider = {
            google: {
                getKey: this.createKeyResolver(endpoints.googleKeysUrl),
                issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
                audience: [
                    settings.GOOGLE_IOS_CLIENT_ID,
                    settings.GOOGLE_WEB_CLIENT_ID,
                ],
            },
            apple: {
                getKey: this.createKeyResolver(endpoints.appleKeysUrl),
                issuer: [APPLE_ISSUER],
                audience: [
                    settings.APPLE_BUNDLE_ID,
                    settings.APPLE_SERVICES_ID,
                ],
            },
        };
    }

    async verifyToken(
        provider: IdentityProvider,
        { idToken, nonce }: SignInDto,
    ): Promise<Identity> {
        const claims = await this.verifyClaims(provider, idToken);
        if (claims.nonce !== computeSha256(nonce)) {
            throw new ApiException(
                'INVALID_ID_TOKEN',
                'The nonce claim of idToken must be the SHA-256 of nonce',
            );
        }
        if (!claims.sub || typeof claims.aud !== 'string') {
            throw new ApiException(
                'INVALID_ID_TOKEN',
                'idToken must have a subject and a single audience',
            );
        }
        return { provider, subject: claims.sub, clientId: claims.aud };
    }

    private async verifyClaims(
        provider: IdentityProvider,
        idToken: string,
    ): Promise<JWTPayload> {
        const { getKey, issuer, audience } = this.rulesByProvider[provider];
        try {
            const { payload } = await jwtVerify(idToken, getKey, {
                algorithms: ['RS256'],
                requiredClaims: ['exp'],
                issuer,
                audience,
            });
            return payload;
        } catch (error) {
            if (error instanceof errors.JOSEError) {
                throw new ApiException(
                    'INVALID_ID_TOKEN',
                    `idToken is invalid: ${error.message}`,
                );
            }
            throw error;
        }
    }

    /** Tells an unknown key (401) from a key set that cannot be fetched (503). */
    private createKeyResolver(keysUrl: string): JWTVerifyGetKey {
        const getRemoteKey = createRemoteJWKSet(new URL(keysUrl));
        return async (header, token) => {
            try {
                return await getRemoteKey(header, token);
            } catch (error) {
                if (
                    error instanceof errors.JWKSNoMatchingKey ||
                    error instanceof errors.JWKSMultipleMatchingKeys
                ) {
                    throw error;
                }
                this.logger.error(
                    { err: error, keysUrl },
                    'Key set request failed',
                );
                throw new ApiException(
                    'PROVIDER_UNAVAILABLE',
                    "The identity provider's keys could not be fetched",
                );
            }
        };
    }
}
