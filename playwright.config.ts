import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';
import {
    API_PORT,
    API_URL,
    APP_PORT,
    APP_URL,
    buildDatabaseUrl,
    DATABASE_NAME,
    TIME_ZONE,
} from './e2e/support/environment';

export default defineConfig({
    testDir: 'e2e',
    // Every test moves the dev server's one clock.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    // Longer than the app's slowest poll interval of 10 s.
    expect: { timeout: 20_000 },
    use: {
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: TIME_ZONE,
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromiumPath(),
            args: ['--disable-gpu', '--disable-quic'],
        },
    },
    webServer: [
        {
            name: 'Server',
            command: `node e2e/support/drop-database.mjs ${DATABASE_NAME} && npm run dev --prefix server`,
            url: `${API_URL}/health`,
            timeout: 120_000,
            env: {
                DATABASE_URL: buildDatabaseUrl(),
                PORT: String(API_PORT),
                SMS_RETRY_DELAY_SECONDS: '0.1',
            },
        },
        {
            name: 'App',
            // Metro keys a cached module by the EXPO_PUBLIC values inlined in
            // it, so API_URL does not reach other builds.
            command: `npx expo export --platform web --no-minify && npx expo serve --port ${APP_PORT}`,
            cwd: 'dev',
            url: APP_URL,
            timeout: 600_000,
            env: {
                EXPO_PUBLIC_API_URL: API_URL,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_UNSTABLE_HEADLESS: '1',
            },
        },
    ],
});
