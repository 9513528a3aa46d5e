import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { Settings } from './config/settings.js';

const BODY_LIMIT = '16kb';

/** Keeps names and numbers out of a phone's HTTP cache, which outlives sign-out. */
function disableCaching(
    _request: Request,
    response: Response,
    next: NextFunction,
): void {
    response.setHeader('Cache-Control', 'no-store');
    next();
}

/** `rootModule` is `AppModule.forRoot(...)`, or a module that imports it. */
export async function createApp(
    rootModule: DynamicModule,
): Promise<NestExpressApplication> {
    const app = await NestFactory.create<NestExpressApplication>(rootModule, {
        bodyParser: false,
        bufferLogs: true,
    });
    app.useLogger(app.get(Logger));
    app.set('trust proxy', app.get(Settings).TRUSTED_PROXY_COUNT);
    app.disable('etag');
    app.use(helmet(), disableCaching);
    app.useBodyParser('json', { limit: BODY_LIMIT });
    // Apple posts its sign-in result as a form.
    app.useBodyParser('urlencoded', { limit: BODY_LIMIT, extended: false });
    return app;
}
