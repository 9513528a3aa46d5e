import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{src,test}/**/*.spec.ts'],
        globalSetup: 'test/support/global-setup.ts',
        // A worker's servers hold up to 18 PostgreSQL connections.
        maxWorkers: 3,
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
