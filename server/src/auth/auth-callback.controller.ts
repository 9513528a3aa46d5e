import {
    Body,
    Controller,
    Get,
    type HttpRedirectResponse,
    HttpStatus,
    Post,
    Query,
    Redirect,
} from '@nestjs/common';
import { ApiConsumes, ApiSeeOtherResponse } from '@nestjs/swagger';
import { AppleCallbackDto, CallbackDto } from './auth.dto.js';
import { Public } from './public.decorator.js';

// Fixed, so that the callbacks cannot be used as an open redirect.
const APP_CALLBACK_URL = 'munan://auth/callback';

function buildAppRedirect(parameters: CallbackDto): HttpRedirectResponse {
    const query = new URLSearchParams(Object.entries(parameters));
    return {
        url: `${APP_CALLBACK_URL}?${query.toString()}`,
        statusCode: HttpStatus.SEE_OTHER,
    };
}

/** Returns a browser sign-in to the Android app. The providers require https. */
@Controller('auth')
@Public()
@ApiSeeOtherResponse({
    description: `Forwards the parameters to ${APP_CALLBACK_URL}.`,
})
export class AuthCallbackController {
    @Get('google/callback')
    @Redirect(APP_CALLBACK_URL, HttpStatus.SEE_OTHER)
    forwardGoogleCallback(@Query() dto: CallbackDto): HttpRedirectResponse {
        return buildAppRedirect(dto);
    }

    @Post('apple/callback')
    @Redirect(APP_CALLBACK_URL, HttpStatus.SEE_OTHER)
    @ApiConsumes('application/x-www-form-urlencoded')
    forwardAppleCallback(@Body() dto: AppleCallbackDto): HttpRedirectResponse {
        return buildAppRedirect(dto);
    }
}
