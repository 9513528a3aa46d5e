import { expect } from '@playwright/test';
import { buildContact, DEFAULT_PROFILE } from './support/account';
import {
    addRelative,
    fillContact,
    openMyInfo,
    openRelativeEditor,
    openTab,
    saveRelative,
    signIn,
} from './support/actions';
import { advanceClock } from './support/clock';
import { test } from './support/fixtures';
import { getButton, getField, getRadio, getText } from './support/locators';
import {
    buildMissedSms,
    INTRO_SMS,
    listReceivedSms,
} from './support/sent-messages';

/** The loopback SMTP gateway refuses every text to this number. */
const REJECTED_PHONE = '010-0000-0000';

test.describe('intro', () => {
    test('a failed intro shows on Relatives and Home', async ({
        page,
        account,
    }) => {
        await signIn(page, account);

        await addRelative(page, { name: 'Minjun', phone: REJECTED_PHONE });

        await expect(getText(page, 'Intro could not be sent')).toBeVisible();
        await openTab(page, 'Home');
        await expect(getButton(page, /^Couldn’t text Minjun/)).toBeVisible();
    });

    test('a resend within 24 hours is refused', async ({ page, account }) => {
        const relative = await account.addRelative('Minjun');
        await signIn(page, account);
        await openTab(page, 'Relatives');

        await getButton(page, 'Resend intro, Minjun').click();

        await expect(
            getText(page, /^You can resend the intro after 9:0\d\sAM tomorrow/),
        ).toBeVisible();
        expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
    });

    test('a resend after 24 hours is sent', async ({ page, account }) => {
        const relative = await account.addRelative('Minjun');
        await advanceClock({ days: 1 });
        await signIn(page, account);
        await openTab(page, 'Relatives');

        await getButton(page, 'Resend intro, Minjun').click();

        await expect(
            getText(page, 'Sending Minjun the intro again.'),
        ).toBeVisible();
        expect(await listReceivedSms(account, relative)).toEqual([
            INTRO_SMS,
            INTRO_SMS,
        ]);
    });
});

test.describe('changes', () => {
    test('an edited number gets the intro and the next alert', async ({
        page,
        account,
    }) => {
        const oldContact = await account.addRelative('Minjun');
        const newContact = buildContact('Minjun');
        await signIn(page, account);
        await openTab(page, 'Relatives');

        await getButton(page, 'Edit, Minjun').click();
        await getField(page, 'Mobile number').fill(newContact.phone);
        await saveRelative(page, 'Minjun');
        await account.waitForSmsDelivery();
        const lastCheckInAt = await account.missCheckIn();

        expect(await listReceivedSms(account, oldContact)).toEqual([INTRO_SMS]);
        expect(await listReceivedSms(account, newContact)).toEqual([
            INTRO_SMS,
            buildMissedSms(lastCheckInAt),
        ]);
    });

    test('a deleted relative gets no alert', async ({ page, account }) => {
        const relative = await account.addRelative('Minjun');
        await signIn(page, account);
        await openTab(page, 'Relatives');

        await getButton(page, 'Delete, Minjun').click();
        await getButton(page, 'Delete').click();
        await expect(getText(page, /^No relatives yet/)).toBeVisible();
        await account.missCheckIn();

        expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
    });
});

test.describe('validation', () => {
    test('a duplicate number names the relative who has it', async ({
        page,
        account,
    }) => {
        const { phone } = await account.addRelative('Minjun');
        await signIn(page, account);
        await openRelativeEditor(page);

        await fillContact(page, { name: 'Jiwoo', phone: `+82 ${phone}` });
        await getButton(page, 'Save').click();

        await expect(
            getText(page, 'Minjun already has this number.'),
        ).toBeVisible();
    });

    test('the user’s own number is refused for a relative', async ({
        page,
        account,
    }) => {
        await signIn(page, account);
        await openRelativeEditor(page);

        await fillContact(page, {
            name: 'Jiwoo',
            phone: DEFAULT_PROFILE.phone,
        });
        await getButton(page, 'Save').click();

        await expect(getText(page, /can’t have the same number/)).toBeVisible();
    });

    test('a relative’s number is refused in My info', async ({
        page,
        account,
    }) => {
        const { phone } = await account.addRelative('Minjun');
        await signIn(page, account);
        await openMyInfo(page);

        await getField(page, 'Mobile number').fill(phone);
        await getButton(page, 'Save').click();

        await expect(getText(page, /can’t have the same number/)).toBeVisible();
    });
});

// The sample contacts' numbers are fixed, so their texts add up over repeats.
test.describe('Pick from contacts', () => {
    test.beforeEach(async ({ page, account }) => {
        await signIn(page, account);
        await openRelativeEditor(page);
        await getButton(page, /^Pick from contacts/).click();
    });

    test('a number stored with +82 gets the intro', async ({
        page,
        account,
    }) => {
        const contact = { phone: '010-1234-5678' };
        const earlierSms = await listReceivedSms(account, contact);

        await getButton(page, /^Minjun, .*\+82 10-1234-5678/).click();
        await saveRelative(page, 'Minjun');

        expect(await listReceivedSms(account, contact)).toEqual([
            ...earlierSms,
            INTRO_SMS,
        ]);
    });

    test('the user chooses one of several numbers', async ({ page }) => {
        await getButton(page, /^김지우/).click();
        await getRadio(page, '010-5550-7788').click();
        await saveRelative(page, '김지우');

        await expect(getText(page, 'Family · 010-****-7788')).toBeVisible();
    });
});

test('the second tap of a double tap on Delete does not confirm it', async ({
    page,
    account,
}) => {
    await account.addRelative('Minjun');
    await page.clock.install();
    await signIn(page, account);
    await openTab(page, 'Relatives');
    const deleteButton = getButton(page, 'Delete, Minjun');
    // Paused timers keep the two taps 300 ms apart on a slow machine.
    await deleteButton.click({ trial: true });
    await page.clock.pauseAt(Date.now() + 60_000);

    await deleteButton.click();
    await page.clock.runFor(300);
    await getButton(page, 'Delete').click({ force: true });
    await page.clock.resume();

    expect(await account.listRelatives()).toHaveLength(1);
    await getButton(page, 'Cancel').click();
    await expect(deleteButton).toBeVisible();
});
