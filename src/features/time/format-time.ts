import { getLocale, i18n } from '@/src/i18n/i18n';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const DATE_LOCALES = { en: enUS, ko };

function formatWithPattern(instant: Instant, pattern: string): string {
    return format(instant, pattern, { locale: DATE_LOCALES[getLocale()] });
}

export function formatClockTime(instant: Instant): string {
    return formatWithPattern(instant, i18n.t('time.clockPattern'));
}

export function formatShortDate(instant: Instant): string {
    return formatWithPattern(instant, i18n.t('time.shortDatePattern'));
}

export function formatLongDate(instant: Instant): string {
    return formatWithPattern(instant, i18n.t('time.longDatePattern'));
}

/** Formats a clock time, with its day unless that is the day of `now`. */
export function formatDateTime(instant: Instant, now: Instant): string {
    const time = formatClockTime(instant);
    switch (differenceInCalendarDays(instant, now)) {
        case 0:
            return time;
        case 1:
            return i18n.t('time.tomorrow', { time });
        case -1:
            return i18n.t('time.yesterday', { time });
        default:
            return i18n.t('time.otherDay', {
                time,
                date: formatShortDate(instant),
            });
    }
}

/** Formats `totalSeconds` as `H:MM:SS`. */
export function formatDuration(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60);
    return `${hours}:${minutes.padStart(2, '0')}:${seconds.padStart(2, '0')}`;
}
