import type { User } from '@/src/features/user/user-cache';

export type CheckInStatus = User['status'] | 'not_started' | 'emergency';

export function hasPassed(instant: string | null, nowMs: number): boolean {
    return instant !== null && Date.parse(instant) <= nowMs;
}

/**
 * Advances the server's status by the times that it sent, so that an offline
 * device still turns Overdue. Only the server can report an alert.
 */
export function getCheckInStatus(user: User, nowMs: number): CheckInStatus {
    if (user.status === 'alerted') {
        return user.lastAlert?.kind === 'emergency' ? 'emergency' : 'alerted';
    }
    if (hasPassed(user.deadlineAt, nowMs)) {
        return 'overdue';
    }
    if (user.lastCheckInAt === null) {
        return 'not_started';
    }
    if (user.status === 'paused' && hasPassed(user.resumeAt, nowMs)) {
        return 'ok';
    }
    return user.status;
}

/** The share of the current cycle that remains, from 0 to 1. */
export function getRemainingFraction(user: User, nowMs: number): number {
    if (user.cycleStartedAt === null || user.deadlineAt === null) {
        return 0;
    }
    const deadlineMs = Date.parse(user.deadlineAt);
    const cycleMs = deadlineMs - Date.parse(user.cycleStartedAt);
    return Math.min(Math.max((deadlineMs - nowMs) / cycleMs, 0), 1);
}
