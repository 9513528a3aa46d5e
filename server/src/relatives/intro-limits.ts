import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Relative, SmsLog } from '../database/schema/index.js';
import { isAddressedTo } from '../sms/sms-recipient.js';

const MAX_DAILY_INTRO_COUNT = 10;

export interface IntroRestriction {
    code: 'INTRO_RESEND_TOO_SOON' | 'INTRO_LIMIT_REACHED';
    retryAt: Date;
}

function getExpiryTime(intro: SmsLog): Date {
    return addMilliseconds(intro.createdAt, DAY_MS);
}

/**
 * Returns why `relative` cannot be sent an intro at `now`, or null.
 * `userLogs` are all of the user's SMS logs, oldest first.
 */
export function findIntroRestriction(
    relative: Relative,
    userLogs: SmsLog[],
    now: Date,
): IntroRestriction | null {
    const recentIntros = userLogs.filter(
        (log) => log.kind === 'intro' && now < getExpiryTime(log),
    );

    const lastIntro = recentIntros.findLast(
        (log) =>
            isAddressedTo(log, relative) &&
            (log.status === 'queued' || log.status === 'sent'),
    );
    if (lastIntro) {
        return {
            code: 'INTRO_RESEND_TOO_SOON',
            retryAt: getExpiryTime(lastIntro),
        };
    }
    const oldestCountedIntro = recentIntros.at(-MAX_DAILY_INTRO_COUNT);
    if (oldestCountedIntro) {
        return {
            code: 'INTRO_LIMIT_REACHED',
            retryAt: getExpiryTime(oldestCountedIntro),
        };
    }
    return null;
}
