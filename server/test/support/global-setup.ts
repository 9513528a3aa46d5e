import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import {
    buildDatabaseUrl,
    createDatabaseIfMissing,
    dropDatabase,
} from '../../dev/local-database.js';
import { runCommand } from '../../src/common/run-command.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { buildRelease } from './release.js';

declare module 'vitest' {
    export interface ProvidedContext {
        templateDatabaseName: string;
        releaseDirectory: string;
    }
}

/** Migrates the database that each test file clones, and builds the release. */
export async function setup(
    project: TestProject,
): Promise<() => Promise<void>> {
    const templateDatabaseName = `munan_test_${Date.now()}`;
    await runCommand(() => createDatabaseIfMissing(templateDatabaseName));
    await migrateDatabase(buildDatabaseUrl(templateDatabaseName));
    const releaseDirectory = await buildRelease();
    project.provide('templateDatabaseName', templateDatabaseName);
    project.provide('releaseDirectory', releaseDirectory);

    return async () => {
        await dropDatabase(templateDatabaseName);
        await rm(releaseDirectory, { recursive: true });
    };
}
