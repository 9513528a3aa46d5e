import { startOfDay } from 'date-fns/startOfDay';
import { formatDateTime, type Instant } from './format-time';
import { useServerTime } from './use-server-time';

/** Binds `formatDateTime` to today, and re-renders the caller at midnight. */
export function useDateTimeFormatter(): (instant: Instant) => string {
    const todayMs = useServerTime((nowMs) => startOfDay(nowMs).getTime());
    return (instant) => formatDateTime(instant, todayMs);
}
