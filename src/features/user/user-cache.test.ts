import { submitButtonCheckIn } from '@/src/features/check-in/check-in-queue';
import { startHeadlessApp } from '@/test/app-process';
import { advanceTime } from '@/test/clock';
import { buildCheckedInUser, buildUser } from '@/test/factories';
import { delayResponse, mockUserResponse } from '@/test/http-mock';
import { getCachedUser, updateUser } from './user-cache';

describe('mutateUser', () => {
    it('does not let a slow, older response overwrite a check-in', async () => {
        await startHeadlessApp();
        mockUserResponse('PATCH /me', buildUser({ locale: 'ko' }));
        mockUserResponse(
            'POST /checkins',
            buildCheckedInUser({ locale: 'ko' }),
        );
        const releaseUpdate = delayResponse('PATCH /me');
        void updateUser({ locale: 'ko' });
        await advanceTime(1000);
        await submitButtonCheckIn();

        await releaseUpdate();

        expect(getCachedUser()).toEqual(buildCheckedInUser({ locale: 'ko' }));
    });
});
