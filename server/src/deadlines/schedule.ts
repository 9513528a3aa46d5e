import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import type { ScheduledNotification } from './notification.js';
import {
    findLastSleepEndMs,
    isDuringSleep,
    type SleepHours,
} from './sleep-hours.js';

const ALERT_GRACE_PERIOD_MS = 30 * MINUTE_MS;
const DEADLINE_DELAY_AFTER_SLEEP_MS = HOUR_MS;

/** The `alerted` notification repeats every 6 hours for two days. */
const ALERT_NOTIFICATION_OFFSET_HOURS = [0, 6, 12, 18, 24, 30, 36, 42, 48];

export interface Cycle {
    /** The check-in, or the end of a pause when `isResumed` is true. */
    startedAt: Date;
    isResumed: boolean;
    cycleHours: number;
    sleepHours: SleepHours | null;
}

export interface Schedule {
    deadlineAt: Date;
    alertAt: Date;
    /** In time order. One falls at `deadlineAt` and one at `alertAt`. */
    notifications: ScheduledNotification[];
}

function computeFinalReminderMs(startMs: number, deadlineMs: number): number {
    // In a 1 h cycle, an hour before the deadline is the check-in itself.
    const offsetMs = deadlineMs - startMs > HOUR_MS ? HOUR_MS : 30 * MINUTE_MS;
    return deadlineMs - offsetMs;
}

function computeDeadlineMs({
    startedAt,
    cycleHours,
    sleepHours,
}: Cycle): number {
    const startMs = startedAt.getTime();
    const deadlineMs = startMs + cycleHours * HOUR_MS;
    if (!sleepHours) {
        return deadlineMs;
    }
    // When clocks go back, the deadline can have a later local time than the alert.
    const sleepEndMs = Math.max(
        findLastSleepEndMs(deadlineMs, sleepHours),
        findLastSleepEndMs(deadlineMs + ALERT_GRACE_PERIOD_MS, sleepHours),
    );
    const overlapsSleep =
        computeFinalReminderMs(startMs, deadlineMs) < sleepEndMs;
    return overlapsSleep
        ? sleepEndMs + DEADLINE_DELAY_AFTER_SLEEP_MS
        : deadlineMs;
}

/** The only implementation of the reminder, deadline and alert rules. */
export function computeSchedule(cycle: Cycle): Schedule {
    const { sleepHours } = cycle;
    const startMs = cycle.startedAt.getTime();
    const deadlineMs = computeDeadlineMs(cycle);
    const alertMs = deadlineMs + ALERT_GRACE_PERIOD_MS;

    const candidates: ScheduledNotification[] = [
        { kind: 'reminder_24h', scheduledAtMs: deadlineMs - 24 * HOUR_MS },
        { kind: 'reminder_6h', scheduledAtMs: deadlineMs - 6 * HOUR_MS },
        {
            kind: 'reminder_1h',
            scheduledAtMs: computeFinalReminderMs(startMs, deadlineMs),
        },
        { kind: 'overdue', scheduledAtMs: deadlineMs },
        ...ALERT_NOTIFICATION_OFFSET_HOURS.map((offsetHours) => ({
            kind: 'alerted' as const,
            scheduledAtMs: alertMs + offsetHours * HOUR_MS,
        })),
    ];
    const notifications = candidates.filter(
        ({ scheduledAtMs }) => scheduledAtMs > startMs,
    );
    if (cycle.isResumed) {
        notifications.unshift({ kind: 'resumed', scheduledAtMs: startMs });
    }

    return {
        deadlineAt: new Date(deadlineMs),
        alertAt: new Date(alertMs),
        notifications: notifications.filter(
            ({ scheduledAtMs }) =>
                !sleepHours || !isDuringSleep(scheduledAtMs, sleepHours),
        ),
    };
}
