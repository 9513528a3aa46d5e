import { darkColors, lightColors } from '@/src/styles/colors';
import { advanceTime } from '@/test/clock';
import { reopenApp, services, setDeviceLanguage } from '@/test/device';
import { buildUser } from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { openTab, queryButton, selectOption } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

/** The colour of a tab label, which every signed-in screen shows. */
function expectThemeColors({ textSecondary }: typeof lightColors) {
    expect(screen.getByText('Groups')).toHaveStyle({ color: textSecondary });
}

describe('the theme', () => {
    beforeEach(async () => {
        await renderApp();
        await openTab('Settings');
        mockUserResponse('PATCH /me', buildUser({ theme: 'dark' }));
    });

    it('follows the light system scheme by default', () => {
        expectThemeColors(lightColors);
    });

    it('applies before the server responds', async () => {
        delayResponse('PATCH /me');

        await selectOption('Dark');

        expectThemeColors(darkColors);
        expect(services.systemActions.setNativeTheme).toHaveBeenLastCalledWith(
            'dark',
        );
    });

    it('is uploaded once', async () => {
        await selectOption('Dark');
        await advanceTime(7000);

        expect(getRequestBodies('PATCH /me')).toEqual([{ theme: 'dark' }]);
    });

    it('is the only theme rendered after a restart', async () => {
        await selectOption('Dark');
        services.systemActions.setNativeTheme.mockClear();

        await restartApp();

        expect(services.systemActions.setNativeTheme.mock.calls).toEqual([
            ['dark'],
        ]);
    });

    it('follows a change on another device', async () => {
        mockUserResponse('GET /me', buildUser({ theme: 'dark' }));

        await advanceTime(3000);

        expectThemeColors(darkColors);
    });

    it('is kept offline and uploaded when the network returns', async () => {
        setNetworkAvailable(false);
        await advanceTime(3000);
        await selectOption('Dark');
        setNetworkAvailable(true);

        await advanceTime(4000);

        expectThemeColors(darkColors);
        expect(getRequestBodies('PATCH /me')).toEqual([{ theme: 'dark' }]);
    });

    it('is uploaded again after a failure between two successful polls', async () => {
        setNetworkAvailable(false);
        await selectOption('Dark');
        setNetworkAvailable(true);

        await advanceTime(10_000);

        expect(getRequestBodies('PATCH /me')).toEqual([
            { theme: 'dark' },
            { theme: 'dark' },
        ]);
    });

    it('keeps the last of two quick choices', async () => {
        const releaseResponse = delayResponse('PATCH /me');
        await selectOption('Dark');
        mockUserResponse('PATCH /me', buildUser({ theme: 'light' }));
        await selectOption('Light');

        await releaseResponse();

        expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
        expect(getRequestBodies('PATCH /me')).toEqual([
            { theme: 'dark' },
            { theme: 'light' },
        ]);
    });
});

describe('the language', () => {
    beforeEach(() => {
        mockUserResponse('PATCH /me', buildUser({ locale: 'ko' }));
    });

    it('is uploaded when the account has another one', async () => {
        setDeviceLanguage('ko');

        await renderApp();

        expect(getRequestBodies('PATCH /me')).toEqual([{ locale: 'ko' }]);
    });

    it('is uploaded again after a server error', async () => {
        setDeviceLanguage('ko');
        mockErrorResponse('PATCH /me', 503);
        await renderApp();
        mockUserResponse('PATCH /me', buildUser({ locale: 'ko' }));

        await advanceTime(10_000);

        expect(getRequestBodies('PATCH /me')).toEqual([
            { locale: 'ko' },
            { locale: 'ko' },
        ]);
    });

    it('is not uploaded again after a refusal', async () => {
        setDeviceLanguage('ko');
        mockErrorResponse('PATCH /me', 400);
        await renderApp();

        await advanceTime(10_000);

        expect(getRequests('PATCH /me')).toHaveLength(1);
    });

    it('is not uploaded again when another device changes it', async () => {
        setDeviceLanguage('ko');
        await renderApp();
        mockUserResponse('GET /me', buildUser({ locale: 'en' }));

        await advanceTime(10_000);

        expect(getRequests('PATCH /me')).toHaveLength(1);
    });

    it('follows a change of the device language without a restart', async () => {
        await renderApp();
        setDeviceLanguage('ko');

        await reopenApp();

        expect(queryButton('잘 있어요')).toBeOnTheScreen();
    });

    it('is English on a device with an unsupported language', async () => {
        setDeviceLanguage('ja');

        await renderApp();

        expect(queryButton('Confirm')).toBeOnTheScreen();
    });
});
