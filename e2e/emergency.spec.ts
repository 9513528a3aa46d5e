import { expect, type Page } from '@playwright/test';
import assert from 'node:assert';
import { signIn } from './support/actions';
import { advanceClock, formatSmsTime } from './support/clock';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import {
    getButton,
    getConfirmButton,
    getHeading,
    getText,
} from './support/locators';
import {
    INTRO_SMS,
    listReceivedSms,
    SMS_PREFIX,
} from './support/sent-messages';

async function startCountdown(page: Page): Promise<void> {
    await getButton(page, 'Get help').click();
    await getButton(page, 'Text my relatives now').click();
}

test('Get help texts every relative', async ({ page, account }) => {
    const minjun = await account.addRelative('Minjun');
    const jiwoo = await account.addRelative('Jiwoo');
    await signIn(page, account);

    await startCountdown(page);

    await expect(getText(page, 'Help requested')).toBeVisible();
    await expect(getText(page, 'Sent')).toHaveCount(2);
    const { lastAlert } = await account.getUser();
    assert(lastAlert, 'lastAlert is null after Get help');
    const expectedSms = [
        INTRO_SMS,
        `${SMS_PREFIX} asked for help at ${formatSmsTime(lastAlert.openedAt)}. Please call them now.`,
    ];
    expect(await listReceivedSms(account, minjun)).toEqual(expectedSms);
    expect(await listReceivedSms(account, jiwoo)).toEqual(expectedSms);
});

test('cancelling the countdown sends nothing', async ({ page, account }) => {
    const relative = await account.addRelative('Minjun');
    await page.clock.install();
    await signIn(page, account);
    await getButton(page, 'Get help').click();
    const startButton = getButton(page, 'Text my relatives now');
    // Once the sheet has opened, pause the page's timers, so that the countdown
    // cannot end before Cancel on a slow machine.
    await startButton.click({ trial: true });
    await page.clock.pauseAt(Date.now() + 60_000);
    await startButton.click();

    await getButton(page, 'Cancel').click();
    // Twice the countdown's duration.
    await page.clock.runFor(10_000);
    // Close is disabled while a request for help is in flight.
    await getButton(page, 'Close').click();

    await expect(getHeading(page, 'Tap Confirm to start')).toBeVisible();
    expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
});

test('Get help offers the phone’s own texts when offline', async ({
    page,
    context,
    account,
}) => {
    await account.addRelative('Minjun');
    await signIn(page, account);
    await expect(getButton(page, /^Minjun/)).toBeVisible();
    await context.setOffline(true);

    await startCountdown(page);

    await expect(getText(page, /^The text didn’t go out/)).toBeVisible();
    await expect(getButton(page, 'Text from my phone')).toBeVisible();
});

test('a lost response does not leave a sent text shown as failed', async ({
    page,
    account,
}) => {
    await account.addRelative('Minjun');
    await signIn(page, account);
    await page.route(`${API_URL}/alerts`, async (route) => {
        await route.fetch();
        await route.abort();
    });

    await startCountdown(page);

    await expect(getText(page, 'Sent')).toBeVisible();
    await expect(getText(page, /^The text didn’t go out/)).toBeHidden();
});

test('an earlier offline tap does not resolve an emergency', async ({
    page,
    context,
    secondPage,
    account,
}) => {
    await account.addRelative('Minjun');
    await signIn(page, account);
    await expect(getConfirmButton(page)).toBeVisible();
    await context.setOffline(true);
    await getConfirmButton(page).click();
    await advanceClock({ minutes: 10 });
    await signIn(secondPage, account);
    await startCountdown(secondPage);
    await expect(getText(secondPage, 'Help requested')).toBeVisible();

    await Promise.all([
        page.waitForResponse(`${API_URL}/checkins`),
        context.setOffline(false),
    ]);

    expect((await account.getUser()).status).toBe('alerted');
    await expect(getText(page, 'Help requested')).toBeVisible();
});

test('a double tap on Get help leaves the sheet open', async ({
    page,
    account,
}) => {
    await signIn(page, account);

    await getButton(page, 'Get help').dblclick({ delay: 100 });

    await expect(getButton(page, 'Call 119')).toBeVisible();
});
