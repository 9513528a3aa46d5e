import { advanceTime, TEST_START_TIME } from '@/test/clock';
import { emitReconnect, reopenApp } from '@/test/device';
import { buildCheckedInUser } from '@/test/factories';
import {
    getRequests,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { pressButton } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
    await renderApp();
    mockUserResponse('POST /checkins', buildCheckedInUser());
    setNetworkAvailable(false);
    await pressButton('Confirm');
});

describe('a queued tap', () => {
    it('is retried with a backoff that doubles up to 30 seconds', async () => {
        await advanceTime(95_000);

        const attemptSeconds = getRequests('POST /checkins').map(
            ({ sentAtMs }) => (sentAtMs - Date.parse(TEST_START_TIME)) / 1000,
        );
        expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
    });

    it('is not retried once it is recorded', async () => {
        setNetworkAvailable(true);

        await advanceTime(10_000);

        expect(getRequests('POST /checkins')).toHaveLength(2);
    });

    it.each([
        ['a reconnect', emitReconnect],
        ['a return to the foreground', reopenApp],
        ['a restart', restartApp],
    ])('is sent at once after %s', async (_description, triggerRetry) => {
        setNetworkAvailable(true);

        await triggerRetry();

        expect(getRequests('POST /checkins')).toHaveLength(2);
        expect(screen.getByText('3:00:00')).toBeOnTheScreen();
        expect(screen.queryByText(/will sync/)).toBeNull();
    });
});
