import { pauseSchedule } from '@/src/api/generated/client';
import { supersedeQueuedCheckIn } from '@/src/features/check-in/check-in-queue';
import { getServerNowMs } from '@/src/features/time/server-clock';
import { mutateUser } from '@/src/features/user/user-cache';
import { addDays } from 'date-fns/addDays';

export const PAUSE_DAY_COUNTS = [1, 3, 7, 14];

/** A null `dayCount` means until the next check-in, and gives null. */
export function computeResumeTime(dayCount: number | null): string | null {
    return dayCount === null
        ? null
        : addDays(getServerNowMs(), dayCount).toISOString();
}

/** A pause records a check-in, so it replaces a queued tap. */
export function pauseCheckIns(dayCount: number | null): Promise<void> {
    return supersedeQueuedCheckIn(() =>
        mutateUser(() =>
            pauseSchedule({ resumeAt: computeResumeTime(dayCount) }),
        ),
    );
}
