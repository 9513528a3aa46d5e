import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { NestFactory } from '@nestjs/core';
import {
    DocumentBuilder,
    type OpenAPIObject,
    SwaggerModule,
} from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { runCommand } from '../src/common/run-command.js';
import { PROVIDER_ENDPOINTS } from '../src/config/provider-endpoints.js';
import { Settings } from '../src/config/settings.js';
import { ErrorDto } from '../src/errors/error.dto.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

async function buildDocument(): Promise<OpenAPIObject> {
    // Preview mode instantiates no provider, so nothing is connected to.
    const app = await NestFactory.create(
        AppModule.forRoot({
            settings: new Settings(),
            clock: new SystemClock(),
            providerEndpoints: PROVIDER_ENDPOINTS,
            logDestination: process.stdout,
        }),
        { preview: true, logger: ['error'] },
    );
    const config = new DocumentBuilder()
        .setTitle('Munan API')
        .setVersion('1.0.0')
        .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
        .addSecurityRequirements('bearer')
        .addGlobalResponse({
            status: 'default',
            type: ErrorDto,
            description: 'The request was refused or failed.',
        })
        .build();
    return SwaggerModule.createDocument(app, config, {
        operationIdFactory: (_controllerName, methodName) => methodName,
    });
}

await runCommand(async () => {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const json = `${JSON.stringify(await buildDocument(), null, 4)}\n`;
    if (!values.check) {
        await writeFile(OUTPUT_URL, json);
    } else if (json !== (await readFile(OUTPUT_URL, 'utf8'))) {
        throw new Error('openapi.json is out of date; run `npm run openapi`');
    }
});
