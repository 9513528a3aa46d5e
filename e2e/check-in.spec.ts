import { expect, type Page } from '@playwright/test';
import { openTab, signIn } from './support/actions';
import { advanceClock } from './support/clock';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import {
    getButton,
    getConfirmButton,
    getLastCheckIn,
    getText,
} from './support/locators';
import {
    buildMissedSms,
    INTRO_SMS,
    listPushKinds,
    listReceivedSms,
} from './support/sent-messages';

/** Unlike going offline, this lets a reload fetch the app's bundle. */
async function blockApiRequests(page: Page): Promise<void> {
    await page.route(`${API_URL}/**`, (route) => route.abort());
}

async function queueCheckIn(page: Page): Promise<void> {
    await blockApiRequests(page);
    await getConfirmButton(page).click();
    await expect(getText(page, /will sync/)).toBeVisible();
}

async function waitForFailedRequest(page: Page, path: string): Promise<void> {
    await page.waitForEvent(
        'requestfailed',
        (request) => request.url() === `${API_URL}${path}`,
    );
}

/**
 * Each "online" event causes one retry. After five the delay is 30 s, which is
 * longer than the timeout of an assertion.
 */
async function raiseRetryDelayToMaximum(page: Page): Promise<void> {
    for (let retryCount = 0; retryCount < 5; retryCount++) {
        await Promise.all([
            waitForFailedRequest(page, '/checkins'),
            page.evaluate(() => dispatchEvent(new Event('online'))),
        ]);
    }
}

/** The app writes its query cache to storage asynchronously. */
async function waitForStoredValue(page: Page, value: string): Promise<void> {
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain(value);
}

test.describe('pushes', () => {
    test('the reminder’s Confirm action checks in', async ({
        page,
        account,
    }) => {
        await account.checkIn();
        await signIn(page, account);
        // Away from Home, the only Confirm button is the reminder's.
        await openTab(page, 'Groups');
        await advanceClock({ hours: 5 });

        await getButton(page, 'Confirm').click();

        await expect
            .poll(() => account.getUser())
            .toMatchObject({ status: 'ok' });
        await openTab(page, 'Home');
        const lastCheckInAt = await account.getLastCheckInTime();
        await expect(getLastCheckIn(page, lastCheckInAt)).toBeVisible();
    });

    test('a reminder reaches every device', async ({
        page,
        secondPage,
        account,
    }) => {
        await account.checkIn();
        const firstToken = await signIn(page, account);
        const secondToken = await signIn(secondPage, account);

        await advanceClock({ hours: 5 });

        await expect
            .poll(() => listPushKinds(firstToken))
            .toEqual(['reminder_1h']);
        await expect
            .poll(() => listPushKinds(secondToken))
            .toEqual(['reminder_1h']);
    });

    test('a missed check-in without relatives says that nobody was notified', async ({
        page,
        account,
    }) => {
        const pushToken = await signIn(page, account);

        await account.missCheckIn();

        await expect(getText(page, 'Alerted')).toBeVisible();
        await expect(getButton(page, /^Nobody was notified/)).toBeVisible();
        await expect
            .poll(() => listPushKinds(pushToken))
            .toEqual(['no_relatives']);
    });
});

test.describe('while the API is unreachable', () => {
    test('a cold start shows the last known status', async ({
        page,
        account,
    }) => {
        const lastCheckInAt = await account.checkIn();
        await signIn(page, account);
        await waitForStoredValue(page, lastCheckInAt);
        await blockApiRequests(page);

        await page.reload();

        await expect(getText(page, 'Not up to date')).toBeVisible();
        await expect(getText(page, 'OK')).toBeVisible();
        await expect(getLastCheckIn(page, lastCheckInAt)).toBeVisible();
    });

    test('a queued tap survives a restart', async ({ page, account }) => {
        await signIn(page, account);
        await queueCheckIn(page);

        await page.reload();
        await expect(getText(page, /will sync/)).toBeVisible();
        await page.unrouteAll();

        await expect(getText(page, 'OK')).toBeVisible();
        expect((await account.getUser()).status).toBe('ok');
    });

    test('a queued tap is sent as soon as a poll succeeds', async ({
        page,
        account,
    }) => {
        await signIn(page, account);
        await queueCheckIn(page);
        await raiseRetryDelayToMaximum(page);
        await waitForFailedRequest(page, '/me');

        await page.unrouteAll();

        await expect(getText(page, 'OK')).toBeVisible();
    });

    test('a queued tap does not hold back the alert', async ({
        page,
        account,
    }) => {
        const relative = await account.addRelative('Minjun');
        const lastCheckInAt = await account.checkIn();
        await signIn(page, account);
        await expect(getButton(page, /^Minjun/)).toBeVisible();
        await queueCheckIn(page);
        await expect(
            getText(
                page,
                /stays offline, your relatives get a text at 3:3\d\sPM/,
            ),
        ).toBeVisible();

        await advanceClock({ hours: 6, minutes: 30 });

        expect(await listReceivedSms(account, relative)).toEqual([
            INTRO_SMS,
            buildMissedSms(lastCheckInAt),
        ]);
    });
});
