import { expect, type Page } from '@playwright/test';
import { deleteAccount, openTab, signIn } from './support/actions';
import { test } from './support/fixtures';
import { getButton, getRadio } from './support/locators';

async function chooseDarkTheme(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await getRadio(page, 'Dark').click();
}

async function expectDarkTheme(page: Page): Promise<void> {
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await openTab(page, 'Settings');
    await expect(getRadio(page, 'Dark')).toBeChecked();
}

test('the theme reaches the other device', async ({
    page,
    secondPage,
    account,
}) => {
    await signIn(page, account);
    await signIn(secondPage, account);

    await chooseDarkTheme(page);

    await expectDarkTheme(secondPage);
});

test('the theme survives a restart', async ({ page, account }) => {
    await signIn(page, account);
    await chooseDarkTheme(page);

    await page.reload();

    await expectDarkTheme(page);
});

test('deleting the account signs out the other device', async ({
    page,
    secondPage,
    account,
}) => {
    await signIn(page, account);
    await signIn(secondPage, account);

    await deleteAccount(page);

    await expect(getButton(secondPage, 'Continue with Google')).toBeVisible();
});
