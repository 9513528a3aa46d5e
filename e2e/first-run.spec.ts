import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { Account, buildContact, DEFAULT_PROFILE } from './support/account';
import {
    addRelative,
    confirmCheckIn,
    fillContact,
    openTab,
    saveRelative,
    signIn,
} from './support/actions';
import { test } from './support/fixtures';
import { getButton, getConfirmButton, getText } from './support/locators';
import {
    buildMissedSms,
    INTRO_SMS,
    listReceivedSms,
} from './support/sent-messages';

// A fresh install, which has not been asked for any permission.
test.use({ storageState: { cookies: [], origins: [] } });

async function skipToStage(page: Page, stageName: string): Promise<void> {
    await getButton(page, 'Dev panel').click();
    await getButton(page, `Skip to ${stageName}`).click();
}

test('a newcomer goes from sign-in to an alert and back with the dev panel', async ({
    page,
}) => {
    const login = randomUUID();
    const minjun = buildContact('Minjun');
    const jiwoo = buildContact('Jiwoo');
    await signIn(page, { login });

    await test.step('enter My info and two relatives', async () => {
        await getButton(page, /^Add a relative/).click();
        await fillContact(page, DEFAULT_PROFILE);
        await getButton(page, 'Save and continue').click();
        await expect(getButton(page, 'Save')).toBeVisible();
        await fillContact(page, minjun);
        await saveRelative(page, minjun.name);
        await addRelative(page, jiwoo);
        await openTab(page, 'Home');
    });

    const lastCheckInAt = await confirmCheckIn(page);
    await getButton(page, 'Allow notifications').click();
    await expect(getText(page, 'OK')).toBeVisible();

    await test.step('skip to the final reminder', async () => {
        await skipToStage(page, 'the final reminder');
        await expect(getText(page, /^Are you doing well\?/)).toBeVisible();
        await expect(getText(page, 'Reminding')).toBeVisible();
    });

    await test.step('skip to the deadline', async () => {
        await skipToStage(page, 'the deadline');
        await expect(getText(page, /^Please confirm now/)).toBeVisible();
        await expect(getText(page, 'Overdue')).toBeVisible();
    });

    await test.step('skip to the alert', async () => {
        await skipToStage(page, 'the alert');
        await expect(getText(page, 'Alerted')).toBeVisible();
        await expect(
            getButton(page, /^Minjun and Jiwoo, were sent a text/),
        ).toBeVisible();
    });

    await confirmCheckIn(page);

    await expect(getText(page, 'OK')).toBeVisible();
    const account = await Account.signIn(login);
    const expectedSms = [INTRO_SMS, buildMissedSms(lastCheckInAt)];
    expect(await listReceivedSms(account, minjun)).toEqual(expectedSms);
    expect(await listReceivedSms(account, jiwoo)).toEqual(expectedSms);
});

test('a second tap on Confirm keeps the notification prompt', async ({
    page,
    account,
}) => {
    await signIn(page, account);
    await confirmCheckIn(page);
    const allowButton = getButton(page, 'Allow notifications');
    await expect(allowButton).toBeVisible();
    // Waits until DoubleTapGuard no longer covers the sheet.
    await allowButton.click({ trial: true });

    // The second tap lands on the backdrop that now covers Confirm.
    await getConfirmButton(page).click({ force: true });
    await allowButton.click();

    await expect(getButton(page, /^Notifications are off/)).toBeHidden();
});
