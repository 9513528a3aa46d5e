import { runCommand } from '../src/common/run-command.js';
import { parseSettings, Settings } from '../src/config/settings.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { AdjustableClock } from './adjustable-clock.js';
import { loadClockOffsetMs } from './clock-offset.js';
import { DevModule } from './dev.module.js';
import {
    createDatabaseIfMissing,
    getDatabaseName,
    LOCAL_DATABASE_URL,
} from './local-database.js';
import { LoopbackServices } from './loopback/services.js';

await runCommand(async () => {
    const services = new LoopbackServices();
    await services.start();
    const settings = parseSettings(Settings, {
        ...services.environment,
        LOG_LEVEL: 'warn',
        SMS_RETRY_DELAY_SECONDS: '1',
        ...process.env,
        DATABASE_URL: LOCAL_DATABASE_URL,
    });

    await createDatabaseIfMissing(getDatabaseName(settings.DATABASE_URL));
    await migrateDatabase(settings.DATABASE_URL);
    const clock = new AdjustableClock(
        await loadClockOffsetMs(settings.DATABASE_URL),
    );

    const app = await createApp(DevModule.forRoot(settings, clock, services));
    // The browser preview is served from another origin.
    app.enableCors();
    app.enableShutdownHooks();
    await app.listen(settings.PORT, settings.HOST);
    console.log(`Munan dev server listening on ${await app.getUrl()}`);
});
