import { Logger } from '@nestjs/common';
import { destination } from 'pino';
import { AppModule } from './app.module.js';
import { SystemClock } from './common/clock.js';
import { runCommand } from './common/run-command.js';
import { PROVIDER_ENDPOINTS } from './config/provider-endpoints.js';
import { parseSettings, Settings } from './config/settings.js';
import { createApp } from './create-app.js';

await runCommand(async () => {
    const settings = parseSettings(Settings, process.env);
    const logDestination = destination({
        sync: false,
        minLength: 4096,
        periodicFlush: 200,
    });
    const app = await createApp(
        AppModule.forRoot({
            settings,
            clock: new SystemClock(),
            providerEndpoints: PROVIDER_ENDPOINTS,
            logDestination,
        }),
    );
    // Exiting through process.exit lets pino flush its buffer.
    app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
    // Flushing makes a startup error the last line of the output.
    await app
        .listen(settings.PORT, settings.HOST)
        .finally(() => logDestination.flushSync());
    Logger.log(`Munan server listening on ${await app.getUrl()}`, 'Main');
});
