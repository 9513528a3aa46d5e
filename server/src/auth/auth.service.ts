import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds, HOUR_MS } from '../common/time.js';
import { TransactionRunner } from '../database/transaction-runner.js';
import type { DevicePlatform } from '../database/schema/index.js';
import { DevicesRepository } from '../devices/devices.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { AppleTokenClient } from './apple-token.client.js';
import type { AppleSignInDto, SessionDto, SignInDto } from './auth.dto.js';
import { type Identity, IdTokenVerifier } from './id-token.verifier.js';
import type { Session } from './session.js';
import { computeSha256 } from './sha256.js';

const SESSION_TOKEN_BYTE_COUNT = 32;

// Keeps polling from writing a row on every request.
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

@Injectable()
export class AuthService {
    constructor(
        private readonly transactionRunner: TransactionRunner,
        private readonly clock: Clock,
        private readonly devicesRepository: DevicesRepository,
        private readonly usersRepository: UsersRepository,
        private readonly idTokenVerifier: IdTokenVerifier,
        private readonly appleTokenClient: AppleTokenClient,
    ) {}

    async signInWithGoogle(dto: SignInDto): Promise<SessionDto> {
        const identity = await this.idTokenVerifier.verifyToken('google', dto);
        return this.createSession(identity, dto.platform, null);
    }

    async signInWithApple(dto: AppleSignInDto): Promise<SessionDto> {
        const identity = await this.idTokenVerifier.verifyToken('apple', dto);
        const encryptedAppleToken = dto.authorizationCode
            ? await this.appleTokenClient.exchangeCode(
                  identity.clientId,
                  dto.authorizationCode,
              )
            : null;
        return this.createSession(identity, dto.platform, encryptedAppleToken);
    }

    async findSession(sessionToken: string): Promise<Session | undefined> {
        const device = await this.devicesRepository.findBySessionTokenHash(
            computeSha256(sessionToken),
        );
        if (!device) {
            return undefined;
        }
        const now = this.clock.now();
        if (
            now >= addMilliseconds(device.lastSeenAt, LAST_SEEN_RESOLUTION_MS)
        ) {
            await this.devicesRepository.setLastSeenAt(device.id, now);
        }
        return { userId: device.userId, deviceId: device.id };
    }

    private createSession(
        { provider, subject }: Identity,
        platform: DevicePlatform,
        encryptedAppleToken: string | null,
    ): Promise<SessionDto> {
        const sessionToken = randomBytes(SESSION_TOKEN_BYTE_COUNT).toString(
            'base64url',
        );
        const now = this.clock.now();
        return this.transactionRunner.runTransaction(async (tx) => {
            const user = await this.usersRepository.findOrInsert(tx, {
                provider,
                subject,
                createdAt: now,
            });
            if (encryptedAppleToken) {
                await this.usersRepository.update(tx, user.id, {
                    encryptedAppleToken,
                });
            }
            const device = await this.devicesRepository.insert(tx, {
                userId: user.id,
                sessionTokenHash: computeSha256(sessionToken),
                platform,
                lastSeenAt: now,
            });
            return { sessionToken, deviceId: device.id };
        });
    }
}
