import { expect } from '@playwright/test';
import { Account, buildContact } from './support/account';
import {
    enterInviteCode,
    openGroup,
    openTab,
    pauseCheckIns,
    signIn,
} from './support/actions';
import { advanceClock, formatScreenTime } from './support/clock';
import { test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';

test('the code on a new group’s Invite screen admits a member', async ({
    page,
    account,
}) => {
    const member = await Account.createWithProfile(buildContact('Minjun'));
    await signIn(page, account);
    await openTab(page, 'Groups');
    await getButton(page, 'Create group').click();
    await getField(page, 'Group name').fill('Mangwon');
    await getButton(page, 'Create group').click();

    await getButton(page, 'Invite').click();
    const code = await getText(page, /^[A-Z\d]{4}.[A-Z\d]{4}$/).innerText();
    await member.joinGroup(code, 'Minjun');

    await getButton(page, 'Back').click();
    await expect(
        getButton(page, 'Minjun, No check-in yet, Not started'),
    ).toBeVisible();
});

test.describe('with an invite', () => {
    let owner: Account;
    let code: string;

    test.beforeEach(async () => {
        owner = await Account.createWithProfile(buildContact('Haeun'));
        code = await owner.createGroupInvite('Mangwon');
    });

    test('a used code is refused', async ({ page, account }) => {
        const member = await Account.createWithProfile(buildContact('Minjun'));
        await member.joinGroup(code, 'Minjun');
        await signIn(page, account);

        await enterInviteCode(page, code);

        await expect(
            getText(page, /^This code was already used/),
        ).toBeVisible();
    });

    test('a code is refused after 7 days', async ({ page, account }) => {
        await advanceClock({ days: 7 });
        await signIn(page, account);

        await enterInviteCode(page, code);

        await expect(getText(page, /^This code has expired/)).toBeVisible();
    });

    test('the owner sees a missed check-in as Alerted', async ({
        page,
        account,
    }) => {
        await account.joinGroup(code, 'Sunja');
        const time = formatScreenTime(await account.missCheckIn());
        await signIn(page, owner);

        await openGroup(page, 'Mangwon');

        await expect(
            getButton(page, `Sunja, Confirmed ${time}, Alerted`),
        ).toBeVisible();
    });

    test('the owner sees a 3-day pause as Paused', async ({
        page,
        secondPage,
        account,
    }) => {
        await account.joinGroup(code, 'Sunja');
        await signIn(page, account);

        await pauseCheckIns(page, '3 days');
        await advanceClock({ days: 2 });

        await signIn(secondPage, owner);
        await openGroup(secondPage, 'Mangwon');
        await expect(
            getButton(secondPage, /^Sunja, .*, Paused$/),
        ).toBeVisible();
    });
});
