import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

const RELEASE_SOURCES = [
    'src',
    'migrations',
    'package.json',
    'nest-cli.json',
    'tsconfig.json',
    'tsconfig.build.json',
];

/** Runs `npm run build` in a temporary copy that has no dev/ and no test/. */
export async function buildRelease(): Promise<string> {
    const releaseDirectory = await mkdtemp(join(tmpdir(), 'munan-release-'));
    for (const source of RELEASE_SOURCES) {
        await cp(
            join(SERVER_DIRECTORY, source),
            join(releaseDirectory, source),
            { recursive: true },
        );
    }
    await symlink(
        join(SERVER_DIRECTORY, 'node_modules'),
        join(releaseDirectory, 'node_modules'),
    );
    await promisify(execFile)('npm', ['run', 'build'], {
        cwd: releaseDirectory,
    });
    return releaseDirectory;
}
