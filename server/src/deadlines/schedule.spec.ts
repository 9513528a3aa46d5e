import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../common/time.js';
import { computeSchedule, type Cycle } from './schedule.js';

const CYCLE: Cycle = {
    startedAt: new Date('2027-01-08T12:00+09:00'),
    isResumed: false,
    cycleHours: 7,
    sleepHours: null,
};
const NIGHT = { startTime: '22:00', endTime: '07:00', timeZone: 'Asia/Seoul' };

function getElapsedMinutes(timeMs: number) {
    return (timeMs - CYCLE.startedAt.getTime()) / MINUTE_MS;
}

describe('computeSchedule', () => {
    it.each([
        [1, { reminder_1h: 30, overdue: 60 }],
        [2, { reminder_1h: 60, overdue: 120 }],
        [3, { reminder_1h: 120, overdue: 180 }],
        [4, { reminder_1h: 180, overdue: 240 }],
        [5, { reminder_1h: 240, overdue: 300 }],
        [6, { reminder_1h: 300, overdue: 360 }],
        [7, { reminder_6h: 60, reminder_1h: 360, overdue: 420 }],
    ])('schedules the reminders of a %i h cycle', (cycleHours, expected) => {
        const { notifications } = computeSchedule({ ...CYCLE, cycleHours });

        const stages = notifications
            .filter(({ kind }) => kind !== 'alerted')
            .map(({ kind, scheduledAtMs }) => [
                kind,
                getElapsedMinutes(scheduledAtMs),
            ]);
        expect(stages).toEqual(Object.entries(expected));
    });

    it.each([1, 2, 3, 4, 5, 6, 7])(
        'alerts 30 minutes after the deadline of a %i h cycle',
        (cycleHours) => {
            const { deadlineAt, alertAt } = computeSchedule({
                ...CYCLE,
                cycleHours,
            });

            expect(getElapsedMinutes(deadlineAt.getTime())).toBe(
                cycleHours * 60,
            );
            expect(getElapsedMinutes(alertAt.getTime())).toBe(
                cycleHours * 60 + 30,
            );
        },
    );

    it('repeats the alert notification every 6 hours for two days', () => {
        const { notifications } = computeSchedule({ ...CYCLE, cycleHours: 1 });

        const hours = notifications
            .filter(({ kind }) => kind === 'alerted')
            .map(({ scheduledAtMs }) => getElapsedMinutes(scheduledAtMs) / 60);
        expect(hours).toEqual([
            1.5, 7.5, 13.5, 19.5, 25.5, 31.5, 37.5, 43.5, 49.5,
        ]);
    });

    it('starts a resumed cycle with a notification', () => {
        const { notifications } = computeSchedule({
            ...CYCLE,
            isResumed: true,
        });

        expect(notifications[0]).toEqual({
            kind: 'resumed',
            scheduledAtMs: CYCLE.startedAt.getTime(),
        });
    });
});

describe('computeSchedule with sleep hours from 22:00 to 07:00', () => {
    it.each([
        ['keeps a deadline whose alert is at 21:59', 7, '08T14:29', '08T21:29'],
        ['moves a deadline whose alert is at 22:00', 7, '08T14:30', '09T08:00'],
        ['moves a deadline inside the window', 7, '08T21:55', '09T08:00'],
        [
            'moves a deadline whose reminder is at 06:59',
            7,
            '09T00:59',
            '09T08:00',
        ],
        [
            'keeps a deadline whose reminder is at 07:01',
            7,
            '09T01:01',
            '09T08:01',
        ],
        ['moves a 1 h cycle inside the window', 1, '09T03:00', '09T08:00'],
        [
            'moves a 1 h cycle whose reminder is at 06:59',
            1,
            '09T06:29',
            '09T08:00',
        ],
        [
            'keeps a 1 h cycle whose reminder is at 07:00',
            1,
            '09T06:30',
            '09T07:30',
        ],
    ])('%s', (_title, cycleHours, checkIn, expectedDeadline) => {
        const startedAt = new Date(`2027-01-${checkIn}+09:00`);

        const { deadlineAt } = computeSchedule({
            ...CYCLE,
            cycleHours,
            startedAt,
            sleepHours: NIGHT,
        });

        expect(deadlineAt).toEqual(
            new Date(`2027-01-${expectedDeadline}+09:00`),
        );
    });
});

describe('computeSchedule at a daylight-saving change', () => {
    it.each([
        [
            'ends a window after a skipped end time',
            '02:30',
            '2027-03-13T21:00-05:00',
            '2027-03-14T04:30-04:00',
        ],
        [
            'ends a window at the second of a repeated end time',
            '01:30',
            '2027-11-06T21:00-04:00',
            '2027-11-07T02:30-05:00',
        ],
    ])('%s', (_title, endTime, checkIn, expectedDeadline) => {
        const sleepHours = {
            startTime: '22:00',
            endTime,
            timeZone: 'America/New_York',
        };

        const { deadlineAt } = computeSchedule({
            ...CYCLE,
            cycleHours: 3,
            startedAt: new Date(checkIn),
            sleepHours,
        });

        expect(deadlineAt).toEqual(new Date(expectedDeadline));
    });
});
