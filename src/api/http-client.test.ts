import { startSession } from '@/src/features/auth/session';
import { startHeadlessApp } from '@/test/app-process';
import { buildInstant, runAndFlush } from '@/test/clock';
import { readStorageEntries, services } from '@/test/device';
import { OTHER_SESSION, SESSION } from '@/test/factories';
import {
    delayResponse,
    getRequests,
    mockErrorResponse,
    mockResponse,
    WIFI_LOGIN_PAGE,
} from '@/test/http-mock';
import { ApiError } from './api-error';
import {
    deleteMe,
    getMe,
    listRelatives,
    resendIntro,
} from './generated/client';

beforeEach(() => startHeadlessApp());

describe('sendRequest', () => {
    it('sends the session token as a bearer header', async () => {
        await listRelatives();

        expect(getRequests('GET /relatives')).toMatchObject([
            { authorization: 'Bearer token-1' },
        ]);
    });

    it('rejects with the status, code and retry time of a refusal', async () => {
        const refusal = {
            code: 'INTRO_RESEND_TOO_SOON',
            retryAt: buildInstant('18:00'),
        } as const;
        mockErrorResponse(
            'POST /relatives/relative-1/resend-intro',
            429,
            refusal,
        );

        await expect(resendIntro('relative-1')).rejects.toMatchObject({
            status: 429,
            ...refusal,
        });
    });

    it('rejects a Wi-Fi login page in place of a list', async () => {
        mockResponse('GET /relatives', WIFI_LOGIN_PAGE);

        await expect(listRelatives()).rejects.toBeInstanceOf(ApiError);
    });

    it('rejects a Wi-Fi login page in place of a 204', async () => {
        mockResponse('DELETE /me', WIFI_LOGIN_PAGE);

        await expect(deleteMe()).rejects.toBeInstanceOf(ApiError);
    });

    it('does not end the next account’s session for a late 401', async () => {
        mockErrorResponse('GET /me', 401);
        const releaseResponse = delayResponse('GET /me');
        await runAndFlush(() => void Promise.allSettled([getMe()]));
        await startSession(services, OTHER_SESSION);

        await releaseResponse();

        expect(await services.tokenStorage.readSession()).toEqual(
            OTHER_SESSION,
        );
    });

    it('keeps the session token out of the stored cache after a failure', async () => {
        mockErrorResponse('GET /me', 500);

        await services.backgroundRefresh.runTask();

        const storedCache = new Map(await readStorageEntries()).get(
            'munan.query-cache',
        );
        expect(storedCache).toContain('ApiError');
        expect(storedCache).not.toContain(SESSION.sessionToken);
    });
});
