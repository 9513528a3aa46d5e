import { runCommand } from '../common/run-command.js';
import { DatabaseSettings, parseSettings } from '../config/settings.js';
import { migrateDatabase } from '../database/migrate-database.js';

await runCommand(async () => {
    const settings = parseSettings(DatabaseSettings, process.env);
    await migrateDatabase(settings.DATABASE_URL);
    console.log('The database is up to date.');
});
