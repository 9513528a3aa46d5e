import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import drizzleConfig from '../drizzle.config.js';
import { runCommand } from '../src/common/run-command.js';
import * as schema from '../src/database/schema/index.js';

const SNAPSHOT_DIRECTORY = new URL('../migrations/meta/', import.meta.url);

await runCommand(async () => {
    const fileNames = await readdir(SNAPSHOT_DIRECTORY);
    const [latestName] = fileNames
        .filter((name) => name.endsWith('_snapshot.json'))
        .toSorted()
        .toReversed();
    const latestSnapshot = await readFile(
        new URL(latestName, SNAPSHOT_DIRECTORY),
        'utf8',
    );

    const statements = await generateMigration(
        JSON.parse(latestSnapshot),
        generateDrizzleJson(schema, undefined, undefined, drizzleConfig.casing),
    );
    if (statements.length > 0) {
        throw new Error(
            [
                'The migrations lack these statements; run `npm run db:generate`:',
                ...statements,
            ].join('\n'),
        );
    }
});
