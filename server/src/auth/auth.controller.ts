import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import {
    AppleSignInDto,
    ExchangeGoogleCodeDto,
    IdTokenDto,
    SessionDto,
    SignInDto,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import { GoogleTokenClient } from './google-token.client.js';
import { Public } from './public.decorator.js';
import { RateLimitGuard } from './rate-limit.guard.js';

@Controller('auth')
@Public()
@UseGuards(RateLimitGuard)
export class AuthController {
    constructor(
        private readonly authService: AuthService,
        private readonly googleTokenClient: GoogleTokenClient,
    ) {}

    @Post('google')
    @ApiCreatedResponse({ type: SessionDto })
    signInWithGoogle(@Body() dto: SignInDto): Promise<SessionDto> {
        return this.authService.signInWithGoogle(dto);
    }

    @Post('apple')
    @ApiCreatedResponse({ type: SessionDto })
    signInWithApple(@Body() dto: AppleSignInDto): Promise<SessionDto> {
        return this.authService.signInWithApple(dto);
    }

    @Post('google/token')
    @ApiCreatedResponse({ type: IdTokenDto })
    exchangeGoogleCode(
        @Body() dto: ExchangeGoogleCodeDto,
    ): Promise<IdTokenDto> {
        return this.googleTokenClient.exchangeCode(dto);
    }
}
