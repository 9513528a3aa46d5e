import {
    deleteSleepHours,
    setSleepHours,
    type SleepHoursDto,
} from '@/src/api/generated/client';
import { formatClockTime } from '@/src/features/time/format-time';
import { mutateUser, type User } from '@/src/features/user/user-cache';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

export type SleepWindow = Omit<SleepHoursDto, 'timeZone'>;

export const DEFAULT_SLEEP_WINDOW: SleepWindow = {
    startTime: '22:00',
    endTime: '07:00',
};

export function getDeviceTimeZone(): string {
    return getCalendars()[0].timeZone ?? 'Asia/Seoul';
}

/** The date is arbitrary, but has no daylight-saving change. */
function parseTimeOfDay(time: string): Date {
    return new Date(`2001-01-10T${time}:00`);
}

/** Adds `minutes` to an `HH:mm` time, wrapping at midnight. */
export function shiftTimeOfDay(time: string, minutes: number): string {
    return format(addMinutes(parseTimeOfDay(time), minutes), 'HH:mm');
}

export function formatTimeOfDay(time: string): string {
    return formatClockTime(parseTimeOfDay(time));
}

/** True when the user could sleep through the deadline. */
export function hasNightDeadline({ deadlineAt, sleepHours }: User): boolean {
    if (deadlineAt === null || sleepHours !== null) {
        return false;
    }
    const time = format(deadlineAt, 'HH:mm');
    return (
        time >= DEFAULT_SLEEP_WINDOW.startTime ||
        time < DEFAULT_SLEEP_WINDOW.endTime
    );
}

/** A null `sleepWindow` turns sleep hours off. */
export function saveSleepHours(sleepWindow: SleepWindow | null): Promise<void> {
    if (sleepWindow === null) {
        return mutateUser(deleteSleepHours);
    }
    return mutateUser(() =>
        setSleepHours({ ...sleepWindow, timeZone: getDeviceTimeZone() }),
    );
}
