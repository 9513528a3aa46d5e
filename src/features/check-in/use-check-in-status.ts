import { useServerTime } from '@/src/features/time/use-server-time';
import type { User } from '@/src/features/user/user-cache';
import { getCheckInStatus, type CheckInStatus } from './check-in-status';

export function useCheckInStatus(user: User): CheckInStatus {
    return useServerTime((nowMs) => getCheckInStatus(user, nowMs));
}
