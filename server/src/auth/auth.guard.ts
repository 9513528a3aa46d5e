import {
    type CanActivate,
    type ExecutionContext,
    Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../errors/api.exception.js';
import { AuthService } from './auth.service.js';
import { IS_PUBLIC } from './public.decorator.js';
import type { SessionRequest } from './session.js';

@Injectable()
export class AuthGuard implements CanActivate {
    constructor(
        private readonly reflector: Reflector,
        private readonly authService: AuthService,
    ) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        if (this.reflector.get<boolean>(IS_PUBLIC, context.getClass())) {
            return true;
        }
        const request = context.switchToHttp().getRequest<SessionRequest>();
        const sessionToken =
            request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        const session =
            sessionToken && (await this.authService.findSession(sessionToken));
        if (!session) {
            throw new ApiException(
                'UNAUTHORIZED',
                'The Authorization header must hold a valid bearer token',
            );
        }
        request.session = session;
        return true;
    }
}
