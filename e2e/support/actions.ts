import { expect, type Page } from '@playwright/test';
import type { Contact } from './account';
import { API_URL } from './environment';
import {
    getButton,
    getConfirmButton,
    getField,
    getHeading,
    getRadio,
} from './locators';

/** Opens the app and signs in with Google. Returns the device's push token. */
export async function signIn(
    page: Page,
    { login }: { login: string },
): Promise<string> {
    await page.goto('/');
    await getButton(page, 'Dev panel').click();
    await getField(page, 'Test login').fill(login);
    await getButton(page, 'Close').click();
    const [pushRegistration] = await Promise.all([
        page.waitForResponse(`${API_URL}/devices/*`),
        getButton(page, /Google/).click(),
    ]);
    return pushRegistration.request().postDataJSON().pushToken;
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name }).click();
}

/** Fills the fields that My info and the relative editor have in common. */
export async function fillContact(page: Page, contact: Contact): Promise<void> {
    await getField(page, 'Name').fill(contact.name);
    await getField(page, 'Mobile number').fill(contact.phone);
}

export async function openRelativeEditor(page: Page): Promise<void> {
    await openTab(page, 'Relatives');
    await getButton(page, 'Add relative').click();
}

/** Saves the open relative editor and waits for the card of `name`. */
export async function saveRelative(page: Page, name: string): Promise<void> {
    await getButton(page, 'Save').click();
    await expect(getButton(page, `Edit, ${name}`)).toBeVisible();
}

export async function addRelative(page: Page, contact: Contact): Promise<void> {
    await openRelativeEditor(page);
    await fillContact(page, contact);
    await saveRelative(page, contact.name);
}

/** Taps Confirm on Home. Returns the time that the server recorded. */
export async function confirmCheckIn(page: Page): Promise<string> {
    const [response] = await Promise.all([
        page.waitForResponse(`${API_URL}/checkins`),
        getConfirmButton(page).click(),
    ]);
    return (await response.json()).lastCheckInAt;
}

export async function openGroup(page: Page, name: string): Promise<void> {
    await openTab(page, 'Groups');
    await getButton(page, new RegExp(`^${name}, `)).click();
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
    await openTab(page, 'Groups');
    await getButton(page, /^Join group/).click();
    await getField(page, 'Invite code').fill(code);
}

export async function deleteAccount(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await getButton(page, 'Delete account').click();
    await getField(page, 'Type “delete” to confirm').fill('delete');
    await getButton(page, 'Delete account').click();
}

export async function openMyInfo(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await getButton(page, /^My info/).click();
}

export async function pauseCheckIns(
    page: Page,
    duration: string,
): Promise<void> {
    await openTab(page, 'Settings');
    await getButton(page, /^Pause, /).click();
    await getRadio(page, duration).click();
    await getButton(page, 'Pause').click();
    await expect(getHeading(page, 'Nobody will be alerted')).toBeVisible();
}
