import { endSession, startSession } from '@/src/features/auth/session';
import { getCachedUser, refetchUser } from '@/src/features/user/user-cache';
import { useCheckInQueueStore } from '@/src/stores/check-in-queue-store';
import { restartHeadlessApp, startHeadlessApp } from '@/test/app-process';
import {
    advanceTime,
    buildInstant,
    runAndFlush,
    setClockTime,
} from '@/test/clock';
import { services, setAppState } from '@/test/device';
import {
    buildCheckedInUser,
    buildEmergencyUser,
    buildTimedPauseUser,
    buildUser,
    OTHER_SESSION,
} from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockResponse,
    mockUserResponse,
    setNetworkAvailable,
    WIFI_LOGIN_PAGE,
} from '@/test/http-mock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { flushCheckInQueue, submitButtonCheckIn } from './check-in-queue';

function getQueuedCheckIn() {
    return useCheckInQueueStore.getState().queuedCheckIn;
}

function getSentIds() {
    return getRequestBodies('POST /checkins').map((body) => body?.id);
}

/** Submits a tap without waiting for its response. */
function startCheckIn() {
    return runAndFlush(() => void submitButtonCheckIn());
}

async function submitOfflineCheckIn() {
    setNetworkAvailable(false);
    await submitButtonCheckIn();
    setNetworkAvailable(true);
}

async function switchAccount() {
    await endSession(services);
    await startSession(services, OTHER_SESSION);
}

beforeEach(async () => {
    await startHeadlessApp();
    mockUserResponse('POST /checkins', buildCheckedInUser());
});

describe('a tap', () => {
    it('is posted with an id, the device, the source and its time', async () => {
        await submitButtonCheckIn();

        expect(getRequestBodies('POST /checkins')).toEqual([
            {
                id: expect.stringMatching(/^[0-9a-f-]{36}$/),
                deviceId: 'device-1',
                source: 'button',
                tappedAt: buildInstant('14:00'),
            },
        ]);
    });

    it('keeps its time when it is sent later', async () => {
        await submitOfflineCheckIn();
        await setClockTime(buildInstant('15:00'));

        await flushCheckInQueue();

        expect(getRequestBodies('POST /checkins')[1]).toMatchObject({
            tappedAt: buildInstant('14:00'),
        });
    });

    it.each([
        ['pause', buildTimedPauseUser()],
        ['emergency', buildEmergencyUser()],
    ])(
        'is not dated before a known %s after the clock is set back',
        async (_description, user) => {
            mockUserResponse('GET /me', user);
            await refetchUser();
            jest.setSystemTime(Date.parse(buildInstant('11:00')));

            await submitButtonCheckIn();

            expect(getRequestBodies('POST /checkins')).toMatchObject([
                { tappedAt: buildInstant('14:00') },
            ]);
        },
    );

    it('leaves the queue and updates the user once it is recorded', async () => {
        await submitButtonCheckIn();

        expect(getQueuedCheckIn()).toBeNull();
        expect(getCachedUser()).toEqual(buildCheckedInUser());
    });

    it('is sent only after it is stored', async () => {
        const storageWrite = Promise.withResolvers<void>();
        jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(
            storageWrite.promise,
        );

        await startCheckIn();
        expect(getSentIds()).toHaveLength(0);

        await runAndFlush(storageWrite.resolve);
        expect(getSentIds()).toHaveLength(1);
    });

    it('is sent when the storage write fails', async () => {
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(
            new Error('disk full'),
        );

        await submitButtonCheckIn();

        expect(getCachedUser()).toEqual(buildCheckedInUser());
    });

    it('is sent once by concurrent flushes', async () => {
        await submitOfflineCheckIn();

        await Promise.all([flushCheckInQueue(), flushCheckInQueue()]);

        // The first request is the offline attempt.
        expect(getSentIds()).toHaveLength(2);
    });
});

describe('a failed request', () => {
    it.each([408, 429, 500, 502, 503])(
        'keeps the tap after a %i',
        async (status) => {
            mockErrorResponse('POST /checkins', status);

            await submitButtonCheckIn();

            expect(getQueuedCheckIn()).toMatchObject({ id: getSentIds()[0] });
        },
    );

    it.each([400, 401, 403, 404, 409, 413, 422])(
        'drops the tap after a %i',
        async (status) => {
            mockErrorResponse('POST /checkins', status);

            await submitButtonCheckIn();

            expect(getQueuedCheckIn()).toBeNull();
        },
    );

    it('keeps the tap after a network error', async () => {
        await submitOfflineCheckIn();

        expect(getQueuedCheckIn()).toMatchObject({ id: getSentIds()[0] });
    });

    it.each([
        ['a Wi-Fi login page', WIFI_LOGIN_PAGE],
        ['the JSON of a proxy', { captive: true }],
    ])(
        'keeps the tap and the user after a 200 with %s',
        async (_description, body) => {
            mockResponse('POST /checkins', body);

            await submitButtonCheckIn();

            expect(getQueuedCheckIn()).toMatchObject({ id: getSentIds()[0] });
            expect(getCachedUser()).toEqual(buildUser());
        },
    );

    it('is repeated with the same id after a lost response', async () => {
        delayResponse('POST /checkins');
        await startCheckIn();
        const [firstId] = getSentIds();
        await advanceTime(8000);

        await flushCheckInQueue();

        expect(getSentIds()).toEqual([firstId, firstId]);
    });

    it('is repeated with the same id after the app is killed', async () => {
        delayResponse('POST /checkins');
        await startCheckIn();
        const [firstId] = getSentIds();
        await restartHeadlessApp();

        await services.backgroundRefresh.runTask();

        expect(getSentIds()).toEqual([firstId, firstId]);
    });
});

describe('a second tap', () => {
    it('replaces the queued tap and gets a new id', async () => {
        await submitOfflineCheckIn();

        await submitOfflineCheckIn();

        const [firstId, secondId] = getSentIds();
        expect(secondId).not.toBe(firstId);
        expect(getQueuedCheckIn()).toMatchObject({ id: secondId });
    });

    it('is sent after the flush that is in progress', async () => {
        const releaseResponse = delayResponse('POST /checkins');
        await startCheckIn();
        const firstId = getQueuedCheckIn()?.id;

        await startCheckIn();
        const secondId = getQueuedCheckIn()?.id;
        expect(getSentIds()).toEqual([firstId]);

        await releaseResponse();
        expect(getSentIds()).toEqual([firstId, secondId]);
    });
});

describe('an older poll', () => {
    it('does not overwrite the result of a check-in', async () => {
        const releasePoll = delayResponse('GET /me');
        await runAndFlush(() => void services.pushGateway.emitPush());
        await submitButtonCheckIn();

        await releasePoll();

        expect(getCachedUser()).toEqual(buildCheckedInUser());
    });
});

describe('an account switch', () => {
    it('does not send the queued tap for the next account', async () => {
        await submitOfflineCheckIn();
        await switchAccount();

        await flushCheckInQueue();

        expect(getRequests('POST /checkins')).toMatchObject([
            { authorization: 'Bearer token-1' },
        ]);
    });

    it('does not cache a late response for the next account', async () => {
        const releaseResponse = delayResponse('POST /checkins');
        await startCheckIn();
        await switchAccount();

        await releaseResponse();

        expect(getCachedUser()).toBeUndefined();
    });
});

describe('a queued tap in the background', () => {
    it('is sent while it is younger than one cycle', async () => {
        await submitOfflineCheckIn();
        await setClockTime(buildInstant('16:59'));

        await services.backgroundRefresh.runTask();

        expect(getSentIds()).toHaveLength(2);
    });

    it('waits for the foreground once it is older than one cycle', async () => {
        await submitOfflineCheckIn();
        await setClockTime(buildInstant('17:01'));

        await services.backgroundRefresh.runTask();
        expect(getSentIds()).toHaveLength(1);

        await setAppState('active');
        await flushCheckInQueue();
        expect(getSentIds()).toHaveLength(2);
    });
});
