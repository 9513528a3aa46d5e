import { sendRequest } from './api';
import { TIME_ZONE } from './environment';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TIME_ZONE_OFFSET = '+09:00';

/** Returns the new server time, once every due event has been processed. */
export async function advanceClock({
    days = 0,
    hours = 0,
    minutes = 0,
}): Promise<string> {
    const { serverTime } = await sendRequest<{ serverTime: string }>(
        'POST',
        '/dev/clock',
        { advanceMinutes: (days * 24 + hours) * 60 + minutes },
    );
    return serverTime;
}

/** Advances to the next occurrence of `timeOfDay` (HH:mm) in TIME_ZONE. */
export async function advanceClockTo(timeOfDay: string): Promise<void> {
    const nowMs = Date.parse(await advanceClock({}));
    const firstOccurrenceMs = Date.parse(
        `2000-01-01T${timeOfDay}${TIME_ZONE_OFFSET}`,
    );
    const remainingMs = DAY_MS - ((nowMs - firstOccurrenceMs) % DAY_MS);
    await advanceClock({ minutes: remainingMs / MINUTE_MS });
}

function formatInstant(
    instant: string,
    options: Intl.DateTimeFormatOptions,
): string {
    return new Date(instant).toLocaleString('en-US', {
        timeZone: TIME_ZONE,
        ...options,
    });
}

/** Formats `instant` as the English screens do: "9:05 AM". */
export function formatScreenTime(instant: string): string {
    return formatInstant(instant, { timeStyle: 'short' });
}

/** Formats `instant` as texts do: "Jan 8, 09:05" or "8일 09:05". */
export function formatSmsTime(
    instant: string,
    locale: 'en' | 'ko' = 'en',
): string {
    const month = formatInstant(instant, { month: 'short' });
    const day = formatInstant(instant, { day: 'numeric' });
    const time = formatInstant(instant, {
        timeStyle: 'short',
        hourCycle: 'h23',
    });
    return locale === 'ko' ? `${day}일 ${time}` : `${month} ${day}, ${time}`;
}
