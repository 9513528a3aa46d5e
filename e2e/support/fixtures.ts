/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import {
    test as baseTest,
    expect,
    type BrowserContext,
    type Page,
} from '@playwright/test';
import { Account, DEFAULT_PROFILE } from './account';
import { advanceClockTo } from './clock';
import { APP_URL } from './environment';

interface Fixtures {
    /** A new account with DEFAULT_PROFILE, a 6 h cycle and no check-in. */
    account: Account;
    /** A second device, which shares no storage with `page`. */
    secondPage: Page;
    /** Starts every test at 09:00 server time. */
    serverClock: void;
}

/** A device that already allows notifications, so no prompt covers Home. */
const STORAGE_STATE = {
    cookies: [],
    origins: [
        {
            origin: APP_URL,
            localStorage: [
                {
                    name: 'fake.notification-permissions',
                    value: JSON.stringify({ notifications: 'granted' }),
                },
            ],
        },
    ],
};

/** Runs the test with a new page, and fails it on an uncaught page error. */
async function runWithPage(
    context: BrowserContext,
    runTest: (page: Page) => Promise<void>,
): Promise<void> {
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
    storageState: STORAGE_STATE,
    serverClock: [
        async ({}, runTest) => {
            await advanceClockTo('09:00');
            await runTest();
        },
        { auto: true },
    ],
    account: async ({}, runTest) => {
        await runTest(await Account.createWithProfile(DEFAULT_PROFILE));
    },
    page: ({ context }, runTest) => runWithPage(context, runTest),
    secondPage: async ({ browser }, runTest) => {
        const context = await browser.newContext();
        await runWithPage(context, runTest).finally(() => context.close());
    },
});
