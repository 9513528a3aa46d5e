import { expect, type Page } from '@playwright/test';
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { Account, buildContact } from './support/account';
import {
    addRelative,
    confirmCheckIn,
    deleteAccount,
    enterInviteCode,
    fillContact,
    openGroup,
    openRelativeEditor,
    openTab,
    saveRelative,
    signIn,
} from './support/actions';
import { advanceClock } from './support/clock';
import { test } from './support/fixtures';
import {
    getButton,
    getConfirmButton,
    getField,
    getHeading,
    getLastCheckIn,
    getText,
} from './support/locators';
import {
    buildMissedSms,
    INTRO_SMS,
    listPushKinds,
    listReceivedSms,
} from './support/sent-messages';

/** Drags the thumb along the track, which spans 1 to 7 hours. */
async function dragCycleSlider(
    page: Page,
    { fromHours, toHours }: { fromHours: number; toHours: number },
): Promise<void> {
    const slider = page.getByRole('slider', {
        name: 'Hours between check-ins',
    });
    const track = await slider.boundingBox();
    assert(track, 'the cycle slider has no bounding box');
    const getPosition = (hours: number) => ({
        x: (track.width * (hours - 1)) / 6,
        y: track.height / 2,
    });
    await slider.dragTo(slider, {
        sourcePosition: getPosition(fromHours),
        targetPosition: getPosition(toHours),
        steps: 5,
    });
}

test('1. New account', async ({ page }) => {
    await signIn(page, { login: randomUUID() });

    await expect(getHeading(page, 'Tap Confirm to start')).toBeVisible();
    await expect(getHeading(page, 'My info')).toBeHidden();

    await openTab(page, 'Relatives');
    await getButton(page, 'Add relative').click();

    await expect(getHeading(page, 'My info')).toBeVisible();
});

test('2. Starting the cycle', async ({ page, account }) => {
    await signIn(page, account);
    await openTab(page, 'Settings');
    await dragCycleSlider(page, { fromHours: 6, toHours: 3 });
    await expect.poll(() => account.getUser()).toMatchObject({ cycleHours: 3 });
    // The cycle change is a check-in too. An hour later, only Confirm can
    // bring the countdown back to 3 hours.
    await advanceClock({ hours: 1 });
    await openTab(page, 'Home');
    await expect(page.getByLabel('Time left')).toContainText(/1:5\d:\d\d/);

    await getConfirmButton(page).click();

    await expect(page.getByLabel('Time left')).toContainText(
        /3:00:00|2:59:\d\d/,
    );
    await expect(getText(page, 'OK')).toBeVisible();
});

test('3. Multi-device sync', async ({ page, secondPage, account }) => {
    const firstCheckInAt = await account.checkIn();
    await advanceClock({ hours: 2 });
    await signIn(page, account);
    await signIn(secondPage, account);
    await expect(getLastCheckIn(secondPage, firstCheckInAt)).toBeVisible();

    const secondCheckInAt = await confirmCheckIn(page);

    await expect(getLastCheckIn(secondPage, secondCheckInAt)).toBeVisible({
        timeout: 5000,
    });
});

test('4. Final reminder', async ({ page, account }) => {
    const pushToken = await signIn(page, account);
    await account.updateUser({ cycleHours: 2 });

    await advanceClock({ minutes: 58 });
    expect((await account.getUser()).remindersSent).toEqual([]);
    await advanceClock({ minutes: 2 });

    await expect(getText(page, /^Are you doing well\?/)).toBeVisible();
    await expect(getText(page, 'Reminding')).toBeVisible();
    expect(await listPushKinds(pushToken)).toEqual(['reminder_1h']);
});

test('5. Missed check-in', async ({ page, account }) => {
    const minjun = await account.addRelative('Minjun');
    const jiwoo = await account.addRelative('Jiwoo');
    await signIn(page, account);
    const lastCheckInAt = await confirmCheckIn(page);

    await advanceClock({ hours: 6, minutes: 30 });

    await expect(getText(page, 'Alerted')).toBeVisible();
    const expectedSms = [INTRO_SMS, buildMissedSms(lastCheckInAt)];
    expect(await listReceivedSms(account, minjun)).toEqual(expectedSms);
    expect(await listReceivedSms(account, jiwoo)).toEqual(expectedSms);
});

test('6. Recovery after an alert', async ({ page, account }) => {
    const relative = await account.addRelative('Minjun');
    const lastCheckInAt = await account.missCheckIn();
    await signIn(page, account);
    await expect(getText(page, 'Alerted')).toBeVisible();

    await getConfirmButton(page).click();

    await expect(getText(page, 'OK')).toBeVisible();
    await advanceClock({ hours: 6 });
    expect(await listReceivedSms(account, relative)).toEqual([
        INTRO_SMS,
        buildMissedSms(lastCheckInAt),
    ]);
});

test('7. Relative limit', async ({ page, account }) => {
    await account.addRelative('Minjun');
    await account.addRelative('Jiwoo');
    await signIn(page, account);

    await addRelative(page, buildContact('Seoyeon'));

    await expect(getButton(page, /^Edit, /)).toHaveCount(3);
    await expect(getButton(page, 'Add relative')).toBeHidden();
});

test('8. Intro SMS', async ({ page, account }) => {
    const relative = buildContact('Minjun');
    await signIn(page, account);
    await openRelativeEditor(page);

    await getField(page, 'Name').fill(relative.name);
    await getField(page, 'Mobile number').pressSequentially(
        relative.phone.replaceAll('-', ''),
    );
    await saveRelative(page, relative.name);

    await expect(getText(page, /^Intro sent/)).toBeVisible();
    expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
});

test('9. Contacts denied', async ({ page, account }) => {
    await signIn(page, account);
    await openRelativeEditor(page);

    await getButton(page, /^Pick from contacts/).click();
    await getButton(page, 'Deny permission').click();

    await expect(
        getText(page, /isn’t allowed to open your contacts/),
    ).toBeVisible();
    await fillContact(page, buildContact('Minjun'));
    await saveRelative(page, 'Minjun');
});

test('10. Offline check-in', async ({ page, context, account }) => {
    await signIn(page, account);
    await expect(getHeading(page, 'Tap Confirm to start')).toBeVisible();
    await context.setOffline(true);

    await getConfirmButton(page).click();

    await expect(getText(page, /will sync/)).toBeInViewport();
    expect((await account.getUser()).lastCheckInAt).toBeNull();

    await context.setOffline(false);

    await expect(getText(page, 'OK')).toBeVisible();
    await expect(getText(page, /will sync/)).toBeHidden();
    const lastCheckInAt = await account.getLastCheckInTime();
    await expect(getLastCheckIn(page, lastCheckInAt)).toBeVisible();
});

test('11. Joining a group', async ({ page, secondPage, account }) => {
    const owner = await Account.createWithProfile(buildContact('Haeun'));
    const code = await owner.createGroupInvite('Mangwon');
    await signIn(page, account);

    await enterInviteCode(page, code);

    await expect(getText(page, 'Haeun')).toBeVisible();
    await expect(getHeading(page, 'Mangwon')).toBeVisible();
    const displayNameField = getField(page, 'Your name in this group');
    await expect(displayNameField).toHaveValue('Sunja');

    await displayNameField.fill('Grandma Kim');
    await getButton(page, 'Join').click();

    await expect(getButton(page, /^Mangwon, 1 member/)).toBeVisible();
    await signIn(secondPage, owner);
    await openGroup(secondPage, 'Mangwon');
    await expect(getButton(secondPage, /^Grandma Kim, /)).toBeVisible();
});

test('12. Account deletion', async ({ page, account }) => {
    await account.addRelative('Minjun');
    await account.checkIn();
    await signIn(page, account);
    await expect(getButton(page, /^Minjun/)).toBeVisible();

    await deleteAccount(page);
    // The dev panel keeps the test login until the page reloads.
    await getButton(page, 'Continue with Google').click();

    await expect(getHeading(page, 'Tap Confirm to start')).toBeVisible();
    await openTab(page, 'Relatives');
    await expect(
        getText(page, 'No relatives yet – alerts cannot be sent'),
    ).toBeVisible();
});
