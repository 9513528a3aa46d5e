import { Injectable, Logger } from '@nestjs/common';
import { ProviderEndpoints } from '../config/provider-endpoints.js';
import { Settings } from '../config/settings.js';
import { ApiException } from '../errors/api.exception.js';
import type { ExchangeGoogleCodeDto, IdTokenDto } from './auth.dto.js';
import { postForm, ProviderResponseError } from './post-form.js';

/** Completes the Android sign-in, whose Web client needs the client secret. */
@Injectable()
export class GoogleTokenClient {
    private readonly logger = new Logger(GoogleTokenClient.name);

    constructor(
        private readonly settings: Settings,
        private readonly endpoints: ProviderEndpoints,
    ) {}

    async exchangeCode(dto: ExchangeGoogleCodeDto): Promise<IdTokenDto> {
        const idToken = await this.requestIdToken(dto);
        if (!idToken) {
            throw new ApiException(
                'INVALID_AUTHORIZATION_CODE',
                'Google issued no ID token for code and codeVerifier',
            );
        }
        return { idToken };
    }

    private async requestIdToken({
        code,
        codeVerifier,
    }: ExchangeGoogleCodeDto): Promise<string | undefined> {
        try {
            const response = await postForm(this.endpoints.googleTokenUrl, {
                grant_type: 'authorization_code',
                code,
                code_verifier: codeVerifier,
                client_id: this.settings.GOOGLE_WEB_CLIENT_ID,
                client_secret: this.settings.GOOGLE_WEB_CLIENT_SECRET,
                redirect_uri: `${this.settings.PUBLIC_URL}/auth/google/callback`,
            });
            const tokens = (await response.json()) as { id_token?: string };
            return tokens.id_token;
        } catch (error) {
            if (
                error instanceof ProviderResponseError &&
                error.statusCode === 400
            ) {
                return undefined;
            }
            this.logger.error({ err: error }, 'Google code exchange failed');
            throw new ApiException(
                'PROVIDER_UNAVAILABLE',
                "Google's token endpoint is unavailable",
            );
        }
    }
}
