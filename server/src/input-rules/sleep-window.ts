export const MIN_SLEEP_HOURS = 1;
export const MAX_SLEEP_HOURS = 12;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function parseMinuteOfDay(time: string): number {
    const [hour, minute] = time.split(':');
    return Number(hour) * MINUTES_PER_HOUR + Number(minute);
}

/** `startTime` and `endTime` are `HH:mm`. The window may cross midnight. */
export function getSleepDurationMinutes(
    startTime: string,
    endTime: string,
): number {
    const difference = parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime);
    return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function isSleepDurationValid(
    startTime: string,
    endTime: string,
): boolean {
    const hours =
        getSleepDurationMinutes(startTime, endTime) / MINUTES_PER_HOUR;
    return hours >= MIN_SLEEP_HOURS && hours <= MAX_SLEEP_HOURS;
}
