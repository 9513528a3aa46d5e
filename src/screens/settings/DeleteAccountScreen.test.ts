import { en } from '@/src/i18n/en';
import { advanceTime } from '@/test/clock';
import {
    getPendingNotificationIds,
    readStorageEntries,
    services,
} from '@/test/device';
import { SESSION } from '@/test/factories';
import {
    getRequests,
    mockResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import {
    enterText,
    openTab,
    pressButton,
    queryButton,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

async function deleteAccount() {
    await enterText(en.deleteAccount.keywordLabel, 'delete');
    await pressButton('Delete account');
}

beforeEach(async () => {
    await renderApp();
    mockResponse('DELETE /me');
    await openTab('Settings');
    await pressButton('Delete account');
});

describe('account deletion', () => {
    it('says that relatives will get no more alerts', () => {
        expect(
            screen.getByText(/relatives will get no more alerts/),
        ).toBeOnTheScreen();
    });

    it.each(['', 'delet', 'delete me'])(
        'is disabled for "%s"',
        async (keyword) => {
            await enterText(en.deleteAccount.keywordLabel, keyword);

            expect(queryButton('Delete account')).toBeDisabled();
        },
    );

    it.each(['delete', 'DELETE', 'Delete ', '삭제'])(
        'is enabled for "%s"',
        async (keyword) => {
            await enterText(en.deleteAccount.keywordLabel, keyword);

            expect(queryButton('Delete account')).toBeEnabled();
        },
    );

    it('sends one request and returns to Sign-in', async () => {
        await deleteAccount();

        expect(getRequests('DELETE /me')).toHaveLength(1);
        expect(queryButton(en.signIn.google)).toBeOnTheScreen();
    });

    it('leaves no token, name, number or schedule in storage', async () => {
        await deleteAccount();
        await advanceTime(5000);

        expect(String(await readStorageEntries())).not.toMatch(
            /token-1|Sunja|Minji|\+8210|reminder_1h/,
        );
    });

    it('clears the notifications', async () => {
        await deleteAccount();

        expect(getPendingNotificationIds()).toEqual([]);
    });

    it('keeps the session and explains a failure', async () => {
        setNetworkAvailable(false);

        await deleteAccount();

        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
        expect(await services.tokenStorage.readSession()).toEqual(SESSION);
    });
});
