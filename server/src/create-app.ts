import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { Settings } from './config/settings.js';

const BODY_LIMIT = '16kb';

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
    app.use(helmet());
    app.useBodyParser('json', { limit: BODY_LIMIT });
    // Apple posts its sign-in result as a form.
    app.useBodyParser('urlencoded', { limit: BODY_LIMIT, extended: false });
    return app;
}
