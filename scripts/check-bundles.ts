// Exports the production bundles, prints their size, and fails if one contains
// development or test code.
import { execSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

interface IndexSourceMap {
    sections: { map: { sources: string[] } }[];
}

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
    /^\/(dev|test|e2e)\/|^\/src\/.*(\.test\.|test-support)/;

execSync('npx expo export --source-maps --no-bytecode', { stdio: 'inherit' });

for (const platform of PLATFORMS) {
    const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.js`);
    if (!bundlePath) {
        throw new Error(`expo export wrote no ${platform} bundle`);
    }
    const { sections }: IndexSourceMap = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    const sources = sections.flatMap((section) => section.map.sources);
    if (!sources.includes('/index.ts')) {
        throw new Error(
            `${bundlePath}.map does not list /index.ts as a source`,
        );
    }
    const forbiddenSources = sources.filter((source) =>
        FORBIDDEN_SOURCE_PATTERN.test(source),
    );
    if (forbiddenSources.length > 0) {
        throw new Error(
            `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
        );
    }
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB`);
}
