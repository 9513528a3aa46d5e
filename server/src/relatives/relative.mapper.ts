import type { Relative, SmsLog } from '../database/schema/index.js';
import { isAddressedTo } from '../sms/sms-recipient.js';
import { findIntroRestriction } from './intro-limits.js';
import type { RelativeDto } from './relative.dto.js';

/** `userLogs` are all of the user's SMS logs, oldest first. */
export function buildRelativeDto(
    relative: Relative,
    userLogs: SmsLog[],
    now: Date,
): RelativeDto {
    const lastLog = userLogs.findLast(
        (log) => isAddressedTo(log, relative) && log.status !== 'cancelled',
    );
    return {
        id: relative.id,
        uid: relative.userId,
        name: relative.name,
        relation: relative.relation,
        phone: relative.phone,
        introSentAt: relative.introSentAt,
        introResendAvailableAt:
            findIntroRestriction(relative, userLogs, now)?.retryAt ?? null,
        lastSms: lastLog
            ? {
                  kind: lastLog.kind,
                  status: lastLog.status,
                  createdAt: lastLog.createdAt,
              }
            : null,
        createdAt: relative.createdAt,
    };
}
