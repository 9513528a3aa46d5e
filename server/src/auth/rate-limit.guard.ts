import { Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerModuleOptions } from '@nestjs/throttler';
import { MINUTE_MS } from '../common/time.js';
import type { Settings } from '../config/settings.js';
import { getSession, type SessionRequest } from './session.js';

const USER_RATE_LIMIT = 30;

/** The limits count requests per minute and route. */
export function buildRateLimitOptions(
    settings: Settings,
): ThrottlerModuleOptions {
    return {
        errorMessage:
            'Too many requests; retry after the time in the Retry-After header',
        throttlers: [
            {
                ttl: MINUTE_MS,
                limit: (context) =>
                    getSession(context)
                        ? USER_RATE_LIMIT
                        : settings.SIGN_IN_RATE_LIMIT,
            },
        ],
    };
}

/** Counts by user where there is one, since many phones share an IP address. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
    protected override async getTracker(
        request: SessionRequest,
    ): Promise<string> {
        return request.session?.userId ?? super.getTracker(request);
    }
}
