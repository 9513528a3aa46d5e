import type { User, UserStatus } from '../database/schema/index.js';
import type {
    NotificationKind,
    ScheduledNotification,
} from './notification.js';
import { computeSchedule, type Cycle } from './schedule.js';

/** The columns that hold a user's timer. They are always written together. */
export type TimerState = Pick<
    User,
    | 'status'
    | 'cycleStartedAt'
    | 'deadlineAt'
    | 'alertAt'
    | 'remindersSent'
    | 'pendingNotifications'
    | 'nextEventAt'
>;

interface CycleTimes {
    cycleStartedAt: Date;
    deadlineAt: Date;
    alertAt: Date;
}

export type WithCycle<T extends TimerState> = T & CycleTimes;

export interface TimerTransition {
    state: TimerState;
    dueNotification: ScheduledNotification | undefined;
}

type CycleSettings = Pick<Cycle, 'cycleHours' | 'sleepHours'>;

const REMINDER_LABELS: Partial<Record<NotificationKind, string>> = {
    reminder_24h: '24h',
    reminder_6h: '6h',
    reminder_1h: '1h',
};

/** False before the first check-in, in an open-ended pause and in an emergency. */
export function hasCycle<T extends TimerState>(
    timer: T,
): timer is WithCycle<T> {
    return timer.cycleStartedAt !== null;
}

export function getResumeTime(timer: TimerState): Date | null {
    return timer.status === 'paused' ? timer.cycleStartedAt : null;
}

function buildCycleTimer(cycle: Cycle): WithCycle<TimerState> {
    const { deadlineAt, alertAt, notifications } = computeSchedule(cycle);
    return {
        status: cycle.isResumed ? 'paused' : 'ok',
        cycleStartedAt: cycle.startedAt,
        deadlineAt,
        alertAt,
        remindersSent: [],
        pendingNotifications: notifications,
        // A pause ends on time even when sleep hours skip its notification.
        nextEventAt: cycle.isResumed
            ? cycle.startedAt
            : new Date(notifications[0].scheduledAtMs),
    };
}

export function buildRunningTimer(
    { cycleHours, sleepHours }: CycleSettings,
    startedAt: Date,
): WithCycle<TimerState> {
    return buildCycleTimer({
        cycleHours,
        sleepHours,
        startedAt,
        isResumed: false,
    });
}

export function buildStoppedTimer(status: 'paused' | 'alerted'): TimerState {
    return {
        status,
        cycleStartedAt: null,
        deadlineAt: null,
        alertAt: null,
        remindersSent: [],
        pendingNotifications: [],
        nextEventAt: null,
    };
}

/** With a null `resumeAt`, the pause lasts until the next check-in. */
export function buildPausedTimer(
    { cycleHours, sleepHours }: CycleSettings,
    resumeAt: Date | null,
): TimerState {
    return resumeAt
        ? buildCycleTimer({
              cycleHours,
              sleepHours,
              startedAt: resumeAt,
              isResumed: true,
          })
        : buildStoppedTimer('paused');
}

function computeStatus(
    { deadlineAt, alertAt }: CycleTimes,
    remindersSent: string[],
    now: Date,
): UserStatus {
    if (now >= alertAt) {
        return 'alerted';
    }
    if (now >= deadlineAt) {
        return 'overdue';
    }
    return remindersSent.length > 0 ? 'reminding' : 'ok';
}

/**
 * Moves a timer whose `nextEventAt` has passed straight to its state at `now`.
 * When several notifications are due, all but the last are obsolete.
 */
export function advanceTimer(
    timer: WithCycle<TimerState>,
    now: Date,
): TimerTransition {
    const nowMs = now.getTime();
    const dueNotification = timer.pendingNotifications.findLast(
        ({ scheduledAtMs }) => scheduledAtMs <= nowMs,
    );
    const pendingNotifications = timer.pendingNotifications.filter(
        ({ scheduledAtMs }) => scheduledAtMs > nowMs,
    );
    const nextNotification = pendingNotifications.at(0);
    const reminderLabel =
        dueNotification && REMINDER_LABELS[dueNotification.kind];
    const remindersSent = reminderLabel
        ? [...timer.remindersSent, reminderLabel]
        : timer.remindersSent;

    return {
        dueNotification,
        state: {
            status: computeStatus(timer, remindersSent, now),
            cycleStartedAt: timer.cycleStartedAt,
            deadlineAt: timer.deadlineAt,
            alertAt: timer.alertAt,
            remindersSent,
            pendingNotifications,
            nextEventAt: nextNotification
                ? new Date(nextNotification.scheduledAtMs)
                : null,
        },
    };
}
