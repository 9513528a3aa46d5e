import { expect } from '@playwright/test';
import { signIn } from './support/actions';
import { advanceClock } from './support/clock';
import { test } from './support/fixtures';
import {
    getButton,
    getConfirmButton,
    getRadio,
    getText,
} from './support/locators';

const STAGES = [
    { status: 'OK', elapsedHours: 0 },
    { status: 'Overdue', elapsedHours: 6 },
    { status: 'Alerted', elapsedHours: 7 },
];

test.use({ viewport: { width: 320, height: 568 } });

for (const { status, elapsedHours } of STAGES) {
    test(`all of Confirm is visible without scrolling while ${status}`, async ({
        page,
        account,
    }) => {
        await account.checkIn();
        await advanceClock({ hours: elapsedHours });

        await signIn(page, account);

        await expect(getText(page, status)).toBeVisible();
        await expect(getConfirmButton(page)).toBeInViewport({ ratio: 1 });
    });
}

test('Confirm does not move when a banner appears', async ({
    page,
    account,
}) => {
    await account.checkIn();
    await signIn(page, account);
    await expect(getText(page, 'OK')).toBeVisible();
    // A trial click waits until the button's layout is stable.
    await getConfirmButton(page).click({ trial: true });
    const expectedBox = await getConfirmButton(page).boundingBox();

    await getButton(page, 'Dev panel').click();
    await getRadio(page, 'Denied').click();
    await getButton(page, 'Close').click();

    await expect(getButton(page, /^Notifications are off/)).toBeInViewport();
    expect(await getConfirmButton(page).boundingBox()).toEqual(expectedBox);
});

test('the "will sync" note is visible without scrolling', async ({
    page,
    context,
    account,
}) => {
    await account.missCheckIn();
    await signIn(page, account);
    await expect(getText(page, 'Alerted')).toBeVisible();
    await context.setOffline(true);

    await getConfirmButton(page).click();

    await expect(getText(page, /will sync/)).toBeInViewport({ ratio: 1 });
});
