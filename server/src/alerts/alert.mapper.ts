import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Alert, Relative, SmsLog } from '../database/schema/index.js';
import { isAddressedTo } from '../sms/sms-recipient.js';
import type { AlertDto, AlertRecipientDto } from './alert.dto.js';

const RESOLUTION_SMS_WINDOW_MS = DAY_MS;

export interface AlertWithSmsLogs extends Alert {
    smsLogs: SmsLog[];
}

export type NamedRelative = Pick<Relative, 'id' | 'name' | 'phoneVersion'>;

function listRecipients(
    alert: AlertWithSmsLogs,
    relatives: NamedRelative[],
): AlertRecipientDto[] {
    return relatives.flatMap((relative) => {
        const logs = alert.smsLogs.filter((log) =>
            isAddressedTo(log, relative),
        );
        const alertLog = logs.find((log) => log.kind === alert.kind);
        const resolutionLog = logs.find((log) => log.kind === 'alert_resolved');
        if (!alertLog) {
            return [];
        }
        return {
            relativeId: relative.id,
            name: relative.name,
            status: alertLog.status,
            sentAt: alertLog.sentAt,
            resolutionStatus: resolutionLog?.status ?? null,
        };
    });
}

export function needsResolutionSms(recipient: AlertRecipientDto): boolean {
    return recipient.status === 'sent' && recipient.resolutionStatus === null;
}

/** `alert` must be the user's latest, since only that one can be followed up. */
export function buildAlertDto(
    alert: AlertWithSmsLogs,
    relatives: NamedRelative[],
    now: Date,
): AlertDto {
    const recipients = listRecipients(alert, relatives);
    const isRecentlyResolved =
        alert.resolvedAt !== null &&
        now < addMilliseconds(alert.resolvedAt, RESOLUTION_SMS_WINDOW_MS);
    return {
        id: alert.id,
        kind: alert.kind,
        openedAt: alert.openedAt,
        resolvedAt: alert.resolvedAt,
        canSendResolutionSms:
            isRecentlyResolved && recipients.some(needsResolutionSms),
        recipients,
    };
}
