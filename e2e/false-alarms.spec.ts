import { expect } from '@playwright/test';
import {
    confirmCheckIn,
    openTab,
    pauseCheckIns,
    signIn,
} from './support/actions';
import { advanceClock, advanceClockTo, formatSmsTime } from './support/clock';
import { test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import {
    buildMissedSms,
    INTRO_SMS,
    listPushKinds,
    listReceivedSms,
    SMS_PREFIX,
} from './support/sent-messages';

test('"Tell them I’m OK" texts only those who were alerted', async ({
    page,
    account,
}) => {
    const alertedRelative = await account.addRelative('Minjun');
    const lastCheckInAt = await account.missCheckIn();
    await signIn(page, account);
    const resolvedAt = await confirmCheckIn(page);
    const laterRelative = await account.addRelative('Jiwoo');

    await getButton(page, /^Tell them I’m OK/).click();
    await getButton(page, 'Send the text').click();

    await expect(getText(page, 'Tell them I’m OK')).toHaveCount(0);
    expect(await listReceivedSms(account, alertedRelative)).toEqual([
        INTRO_SMS,
        buildMissedSms(lastCheckInAt),
        `${SMS_PREFIX} confirmed they are OK at ${formatSmsTime(resolvedAt)}.`,
    ]);
    expect(await listReceivedSms(account, laterRelative)).toEqual([INTRO_SMS]);
});

test('sleep hours move a night’s reminder and alert to the morning', async ({
    page,
    account,
}) => {
    const relative = await account.addRelative('Minjun');
    const pushToken = await signIn(page, account);
    await advanceClockTo('21:55');
    await account.updateUser({ cycleHours: 7 });

    await getButton(page, /^Your deadline falls at night/).click();
    await getButton(page, 'Turn on sleep hours').click();
    await expect(getHeading(page, 'Confirm by 8:00 AM tomorrow')).toBeVisible();

    await test.step('the night is silent', async () => {
        await advanceClockTo('06:58');
        await expect(getHeading(page, 'Confirm by 8:00 AM')).toBeVisible();
        await expect(getText(page, 'OK')).toBeVisible();
    });

    await test.step('the final reminder comes at 07:00', async () => {
        await advanceClockTo('07:00');
        await expect
            .poll(() => listPushKinds(pushToken))
            .toEqual(['reminder_1h']);
    });

    await test.step('the text goes out at 08:30', async () => {
        await advanceClockTo('08:29');
        expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
        await advanceClockTo('08:30');
        await expect(getText(page, 'Alerted')).toBeVisible();
        expect(await listReceivedSms(account, relative)).toEqual([
            INTRO_SMS,
            buildMissedSms(await account.getLastCheckInTime()),
        ]);
    });
});

test('a 3-day pause is silent, then starts a full cycle', async ({
    page,
    account,
}) => {
    const relative = await account.addRelative('Minjun');
    await account.checkIn();
    const pushToken = await signIn(page, account);
    await pauseCheckIns(page, '3 days');

    await advanceClock({ days: 2, hours: 23 });
    expect((await account.getUser()).status).toBe('paused');
    await advanceClock({ hours: 1, minutes: 1 });

    await expect(getText(page, 'OK')).toBeVisible();
    await expect(page.getByLabel('Time left')).toContainText(/5:5\d:\d\d/);
    await expect.poll(() => listPushKinds(pushToken)).toEqual(['resumed']);
    expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
});

test('"Pause and sign out" alerts nobody', async ({ page, account }) => {
    const relative = await account.addRelative('Minjun');
    await account.checkIn();
    await signIn(page, account);
    await openTab(page, 'Settings');

    await getButton(page, 'Sign out').click();
    await getButton(page, 'Pause and sign out').click();

    await expect(getButton(page, 'Continue with Google')).toBeVisible();
    await advanceClock({ days: 1 });
    expect(await listReceivedSms(account, relative)).toEqual([INTRO_SMS]);
});
