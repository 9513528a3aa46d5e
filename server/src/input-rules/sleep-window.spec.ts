import { expect, it } from 'vitest';
import {
    getSleepDurationMinutes,
    isSleepDurationValid,
} from './sleep-window.js';

it.each([
    ['22:00', '07:00', 540],
    ['01:15', '03:00', 105],
    ['22:00', '22:00', 0],
])('measures %s to %s as %i minutes', (startTime, endTime, expected) => {
    expect(getSleepDurationMinutes(startTime, endTime)).toBe(expected);
});

it.each([
    ['22:59', false],
    ['23:00', true],
    ['10:00', true],
    ['10:01', false],
])('validates 22:00 to %s as %s', (endTime, expected) => {
    expect(isSleepDurationValid('22:00', endTime)).toBe(expected);
});
