import { getServerNowMs, updateClockOffset } from './server-clock';

describe('updateClockOffset', () => {
    it.each([
        ['adopts a server clock that is ahead', 60_000, 0, 60_000],
        ['adopts a server clock that is behind', -60_000, 0, -60_000],
        ['ignores a difference of under a second', 900, 0, 0],
        ['does not mistake a slow response for a wrong clock', -7000, 7500, 0],
    ])(
        '%s',
        (_description, differenceMs, requestDurationMs, expectedOffsetMs) => {
            const serverTime = new Date(
                Date.now() + differenceMs,
            ).toISOString();

            updateClockOffset(serverTime, Date.now() - requestDurationMs);

            expect(getServerNowMs() - Date.now()).toBe(expectedOffsetMs);
        },
    );
});
