import type { SmsStatus } from '@/src/api/generated/client';
import type { CheckInStatus } from '@/src/features/check-in/check-in-status';
import type { Tone } from '@/src/styles/colors';
import type { IconName } from './ui/Icon';

interface StatusStyle {
    icon: IconName;
    tone: Tone;
}

export const CHECK_IN_STATUS_STYLES: Record<CheckInStatus, StatusStyle> = {
    not_started: { icon: 'pause-circle', tone: 'neutral' },
    paused: { icon: 'pause-circle', tone: 'neutral' },
    ok: { icon: 'checkmark-circle', tone: 'success' },
    reminding: { icon: 'alarm', tone: 'warning' },
    overdue: { icon: 'time', tone: 'warning' },
    alerted: { icon: 'warning', tone: 'danger' },
    emergency: { icon: 'alert-circle', tone: 'danger' },
};

export const SMS_STATUS_STYLES: Record<SmsStatus, StatusStyle> = {
    queued: { icon: 'time', tone: 'info' },
    sent: { icon: 'checkmark-circle', tone: 'success' },
    failed: { icon: 'alert-circle', tone: 'danger' },
    cancelled: { icon: 'close-circle', tone: 'neutral' },
};
