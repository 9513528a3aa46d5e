import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

export interface Session {
    userId: string;
    deviceId: string;
}

/** AuthGuard sets `session` on every route that is not public. */
export interface SessionRequest extends Request {
    session?: Session;
}

export function getSession(context: ExecutionContext): Session | undefined {
    return context.switchToHttp().getRequest<SessionRequest>().session;
}

export const CurrentSession = createParamDecorator((_data, context) =>
    getSession(context),
);

export const CurrentUserId = createParamDecorator(
    (_data, context) => getSession(context)?.userId,
);
