import {
    flushCheckInQueue,
    submitButtonCheckIn,
} from '@/src/features/check-in/check-in-queue';
import { startHeadlessApp } from '@/test/app-process';
import { runAndFlush } from '@/test/clock';
import { buildCheckedInUser, buildPausedUser } from '@/test/factories';
import {
    delayResponse,
    getRequests,
    mockErrorResponse,
    mockUserResponse,
} from '@/test/http-mock';
import { pauseCheckIns } from './pause';

describe('pauseCheckIns with a queued tap', () => {
    beforeEach(async () => {
        await startHeadlessApp();
        mockErrorResponse('POST /checkins', 503);
        await submitButtonCheckIn();
        mockUserResponse('POST /checkins', buildCheckedInUser());
        mockUserResponse('PUT /me/pause', buildPausedUser());
    });

    it('discards the tap, which would end the pause', async () => {
        await pauseCheckIns(null);

        await flushCheckInQueue();

        expect(getRequests('POST /checkins')).toHaveLength(1);
    });

    it('blocks a retry of the tap while the pause request is in flight', async () => {
        const releasePause = delayResponse('PUT /me/pause');
        await runAndFlush(() => void pauseCheckIns(null));

        await runAndFlush(() => void flushCheckInQueue());
        await releasePause();

        expect(getRequests('POST /checkins')).toHaveLength(1);
    });

    it('waits for a retry of the tap that is in flight', async () => {
        const releaseCheckIn = delayResponse('POST /checkins');
        await runAndFlush(() => void flushCheckInQueue());

        await runAndFlush(() => void pauseCheckIns(null));
        expect(getRequests('PUT /me/pause')).toHaveLength(0);

        await releaseCheckIn();
        expect(getRequests('PUT /me/pause')).toHaveLength(1);
    });

    it('keeps the tap when the pause request fails', async () => {
        mockErrorResponse('PUT /me/pause', 503);
        await expect(pauseCheckIns(null)).rejects.toMatchObject({
            status: 503,
        });

        await flushCheckInQueue();

        expect(getRequests('POST /checkins')).toHaveLength(2);
    });
});
