import { en } from '@/src/i18n/en';
import { advanceTime, runAndFlush } from '@/test/clock';
import {
    getPendingNotificationIds,
    lockKeychain,
    readStorageEntries,
    reopenApp,
    services,
} from '@/test/device';
import { CURRENT_NOTIFICATION_IDS } from '@/test/factories';
import { mockErrorResponse } from '@/test/http-mock';
import { pressButton, queryButton, queryHeading } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';

describe('a 401', () => {
    beforeEach(async () => {
        await renderApp();
        services.notificationScheduler.presentedIds = ['reminder_1h_15:00'];
        mockErrorResponse('GET /me', 401, { code: 'UNAUTHORIZED' });
        await advanceTime(5000);
    });

    it('ends the session', async () => {
        expect(queryButton(en.signIn.google)).toBeOnTheScreen();
        expect(await services.tokenStorage.readSession()).toBeNull();
    });

    it('clears pending and presented notifications', () => {
        expect(services.notificationScheduler).toMatchObject({
            pendingNotifications: [],
            presentedIds: [],
        });
    });

    it('leaves no name or phone number in storage', async () => {
        expect(String(await readStorageEntries())).not.toMatch(
            /Sunja|Minji|\+8210/,
        );
    });
});

describe('a keychain read error', () => {
    let unlockKeychain: () => void;

    beforeEach(async () => {
        await renderApp();
        unlockKeychain = lockKeychain();
        await restartApp();
    });

    it('shows an explanation instead of Sign-in', () => {
        expect(queryHeading(en.recovery.unreadableTitle)).toBeOnTheScreen();
        expect(queryButton(en.signIn.google)).toBeNull();
    });

    it('keeps the notifications, also through a background refresh', async () => {
        await runAndFlush(() => services.backgroundRefresh.runTask());

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('recovers the session with Try again', async () => {
        unlockKeychain();

        await pressButton(en.common.retry);

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });

    it('recovers the session on a return to the foreground', async () => {
        unlockKeychain();

        await reopenApp();

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });

    it('lets the user choose to sign in again', async () => {
        await pressButton(en.recovery.signInAgain);

        expect(queryButton(en.signIn.google)).toBeOnTheScreen();
    });
});
