import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';

export const START_TIME = new Date('2027-01-08T12:00:00+09:00');

export const DAY_MINUTES = 24 * 60;

/** From a check-in to its alert, on the default 6 h cycle. */
export const ALERT_DELAY_MINUTES = 6 * 60 + 30;

export const PROFILE = { name: 'Sunja', phone: '010-1234-5678' };
export const FIRST_PHONE = '01020000001';
export const SECOND_PHONE = '01020000002';
export const THIRD_PHONE = '01020000003';

export const SLEEP_HOURS = {
    startTime: '22:00',
    endTime: '07:00',
    timeZone: 'Asia/Seoul',
};

/** Returns the timestamp `minutes` after START_TIME. */
export function getTimestamp(minutes: number): string {
    return addMilliseconds(START_TIME, minutes * MINUTE_MS).toISOString();
}

export function buildRelative(overrides: object = {}): object {
    return {
        name: 'Minsu',
        relation: 'family',
        phone: FIRST_PHONE,
        ...overrides,
    };
}
