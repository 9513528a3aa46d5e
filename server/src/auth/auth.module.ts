import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { Settings } from '../config/settings.js';
import { DevicesModule } from '../devices/devices.module.js';
import { UsersModule } from '../users/users.module.js';
import { AppleTokenClient } from './apple-token.client.js';
import { AuthCallbackController } from './auth-callback.controller.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { GoogleTokenClient } from './google-token.client.js';
import { IdTokenVerifier } from './id-token.verifier.js';
import { buildRateLimitOptions } from './rate-limit.guard.js';

@Module({
    imports: [
        DevicesModule,
        UsersModule,
        ThrottlerModule.forRootAsync({
            useFactory: buildRateLimitOptions,
            inject: [Settings],
        }),
    ],
    controllers: [AuthController, AuthCallbackController],
    providers: [
        AppleTokenClient,
        AuthService,
        GoogleTokenClient,
        IdTokenVerifier,
        { provide: APP_GUARD, useClass: AuthGuard },
    ],
    exports: [AppleTokenClient],
})
export class AuthModule {}
