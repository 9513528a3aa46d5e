import { DateTime } from 'luxon';
import { getTimeZone } from '../common/time-zone.js';

/** A daily window that includes `startTime` and excludes `endTime` (HH:mm). */
export interface SleepHours {
    startTime: string;
    endTime: string;
    timeZone: string;
}

export function isDuringSleep(
    timeMs: number,
    { startTime, endTime, timeZone }: SleepHours,
): boolean {
    const time = DateTime.fromMillis(timeMs, {
        zone: getTimeZone(timeZone),
    }).toFormat('HH:mm');
    return startTime < endTime
        ? time >= startTime && time < endTime
        : time >= startTime || time < endTime;
}

/** Returns the end of the last window that starts at or before `timeMs`. */
export function findLastSleepEndMs(
    timeMs: number,
    { startTime, endTime, timeZone }: SleepHours,
): number {
    const localTime = DateTime.fromMillis(timeMs, {
        zone: getTimeZone(timeZone),
    });
    const startDayOffset = localTime.toFormat('HH:mm') >= startTime ? 0 : -1;
    const endDayOffset = startDayOffset + (endTime < startTime ? 1 : 0);
    const endDate = DateTime.utc(localTime.year, localTime.month, localTime.day)
        .plus({ days: endDayOffset })
        .toISODate();

    // At a daylight-saving change, Luxon moves a skipped `endTime` forward, and
    // a repeated `endTime` ends the window at its second occurrence.
    const occurrences = DateTime.fromISO(`${endDate}T${endTime}`, {
        zone: getTimeZone(timeZone),
    }).getPossibleOffsets();
    return Math.max(...occurrences.map((occurrence) => occurrence.toMillis()));
}
