import { advanceTime, buildInstant, setClockTime } from '@/test/clock';
import { buildCheckedInUser, buildPausedUser } from '@/test/factories';
import {
    mockUserResponse,
    setNetworkAvailable,
    skewDeviceClock,
} from '@/test/http-mock';
import { pressButton, queryButton } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

async function restartOffline() {
    setNetworkAvailable(false);
    await restartApp();
}

describe('a cold start without a network', () => {
    it('shows Home from the last known state', async () => {
        await renderApp();
        await advanceTime(2000);

        await restartOffline();

        expect(screen.getByText('1:59:58')).toBeOnTheScreen();
        expect(queryButton(/^Minji/)).toBeOnTheScreen();
    });

    it('shows Home again after a second cold start', async () => {
        await renderApp();
        await restartOffline();

        await restartOffline();

        expect(screen.getByText('2:00:00')).toBeOnTheScreen();
    });

    it('shows a check-in that was recorded just before the app was killed', async () => {
        await renderApp();
        mockUserResponse('POST /checkins', buildCheckedInUser());
        await pressButton('Confirm');

        await restartOffline();

        expect(screen.getByText('3:00:00')).toBeOnTheScreen();
    });

    it('keeps the correction of a wrong device clock', async () => {
        skewDeviceClock(hoursToMilliseconds(3));
        await renderApp();

        await restartOffline();

        expect(screen.getByText('2:00:00')).toBeOnTheScreen();
    });

    it('keeps a state that is two weeks old', async () => {
        await renderApp({ user: buildPausedUser() });
        await setClockTime(buildInstant('14:00', 22));

        await restartOffline();

        expect(screen.getByText('Paused')).toBeOnTheScreen();
    });
});

describe('corrupt storage', () => {
    it('does not prevent the launch', async () => {
        await AsyncStorage.multiSet([
            ['munan.query-cache', '{"clientState":'],
            ['munan.check-in-queue', '{"state":'],
        ]);
        // The query library reports the discarded cache on the console.
        jest.mocked(console.error).mockImplementation();
        jest.mocked(console.warn).mockImplementation();

        await renderApp();

        expect(screen.getByText('2:00:00')).toBeOnTheScreen();
    });
});
