import { Injectable, Logger } from '@nestjs/common';
import { EncryptJWT, importPKCS8, jwtDecrypt, SignJWT } from 'jose';
import { ProviderEndpoints } from '../config/provider-endpoints.js';
import { Settings } from '../config/settings.js';
import { APPLE_ISSUER } from './id-token.verifier.js';
import { postForm } from './post-form.js';

interface StoredToken {
    clientId: string;
    refreshToken: string;
}

/**
 * Apple requires its token to be revoked when an account is deleted. A failure
 * here is logged, and never fails a sign-in or a deletion.
 */
@Injectable()
export class AppleTokenClient {
    private readonly logger = new Logger(AppleTokenClient.name);
    private readonly encryptionKey: Buffer;

    constructor(
        private readonly settings: Settings,
        private readonly endpoints: ProviderEndpoints,
    ) {
        this.encryptionKey = Buffer.from(settings.TOKEN_ENCRYPTION_KEY, 'hex');
    }

    /** Returns the refresh token and `clientId` encrypted, or null on failure. */
    async exchangeCode(clientId: string, code: string): Promise<string | null> {
        const isBrowserSignIn = clientId === this.settings.APPLE_SERVICES_ID;
        try {
            const response = await postForm(this.endpoints.appleTokenUrl, {
                grant_type: 'authorization_code',
                code,
                client_id: clientId,
                client_secret: await this.signClientSecret(clientId),
                ...(isBrowserSignIn && {
                    redirect_uri: `${this.settings.PUBLIC_URL}/auth/apple/callback`,
                }),
            });
            const tokens = (await response.json()) as { refresh_token: string };
            return await new EncryptJWT({
                clientId,
                refreshToken: tokens.refresh_token,
            })
                .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
                .encrypt(this.encryptionKey);
        } catch (error) {
            this.logger.warn({ err: error }, 'Apple code exchange failed');
            return null;
        }
    }

    async revokeToken(encryptedToken: string): Promise<void> {
        try {
            const { payload } = await jwtDecrypt<StoredToken>(
                encryptedToken,
                this.encryptionKey,
            );
            await postForm(this.endpoints.appleRevokeUrl, {
                token: payload.refreshToken,
                token_type_hint: 'refresh_token',
                client_id: payload.clientId,
                client_secret: await this.signClientSecret(payload.clientId),
            });
        } catch (error) {
            this.logger.warn({ err: error }, 'Apple token revocation failed');
        }
    }

    private async signClientSecret(clientId: string): Promise<string> {
        const { APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_TEAM_ID } =
            this.settings;
        return new SignJWT()
            .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
            .setIssuer(APPLE_TEAM_ID)
            .setSubject(clientId)
            .setAudience(APPLE_ISSUER)
            .setIssuedAt()
            .setExpirationTime('5m')
            .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
    }
}
