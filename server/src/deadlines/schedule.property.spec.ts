import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import { getSleepDurationMinutes } from '../input-rules/sleep-window.js';
import { computeSchedule } from './schedule.js';

const PARAMETERS = { seed: 20270108, numRuns: 3000 };

// A time zone, and for most a moment at which its offset changes.
const ANCHORS = [
    ['Asia/Seoul', '2027-01-01T00:00+09:00'],
    ['Asia/Kathmandu', '2027-06-01T00:00+05:45'],
    ['America/New_York', '2027-03-14T02:00-05:00'],
    ['America/New_York', '2027-11-07T02:00-04:00'],
    ['Europe/London', '2027-03-28T01:00+00:00'],
    ['Europe/London', '2027-10-31T02:00+01:00'],
    ['America/Santiago', '2027-04-04T00:00-03:00'],
    ['America/Santiago', '2027-09-05T00:00-04:00'],
    ['Australia/Lord_Howe', '2027-04-04T02:00+11:00'],
    ['Australia/Lord_Howe', '2027-10-03T02:00+10:30'],
].map(([timeZone, time]) => ({
    timeZone,
    timeMs: Date.parse(time),
    timeFormat: new Intl.DateTimeFormat('en-GB', {
        timeZone,
        timeStyle: 'short',
    }),
}));

function formatMinuteOfDay(minute: number) {
    return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

/** Half of the values lie in the narrow range around the offset change. */
function generateMinutes(narrow: [number, number], wide: [number, number]) {
    return fc.oneof(
        ...[narrow, wide].map(([min, max]) => fc.integer({ min, max })),
    );
}

const cycles = fc
    .record({
        anchor: fc.constantFrom(...ANCHORS),
        deadlineOffset: generateMinutes([-120, 120], [-1440, 1440]),
        edgeMinute: generateMinutes([-60, 200], [0, 1439]),
        isEdgeStart: fc.boolean(),
        duration: fc.integer({ min: 60, max: 720 }),
        cycleHours: fc.integer({ min: 1, max: 7 }),
        isResumed: fc.boolean(),
    })
    .map(
        ({
            anchor,
            deadlineOffset,
            edgeMinute,
            isEdgeStart,
            duration,
            cycleHours,
            isResumed,
        }) => {
            const startMinute = isEdgeStart
                ? edgeMinute
                : edgeMinute - duration;
            const plainDeadlineMs = anchor.timeMs + deadlineOffset * MINUTE_MS;
            return {
                plainDeadlineMs,
                timeFormat: anchor.timeFormat,
                startedAt: new Date(plainDeadlineMs - cycleHours * HOUR_MS),
                cycleHours,
                isResumed,
                sleepHours: {
                    startTime: formatMinuteOfDay(startMinute),
                    endTime: formatMinuteOfDay(startMinute + duration),
                    timeZone: anchor.timeZone,
                },
            };
        },
    );

describe('computeSchedule with any sleep hours', () => {
    it('never brings the deadline forward', async () => {
        const property = fc.property(cycles, (cycle) => {
            expect(
                computeSchedule(cycle).deadlineAt.getTime(),
            ).toBeGreaterThanOrEqual(cycle.plainDeadlineMs);
        });
        await fc.assert(property, PARAMETERS);
    });

    it('delays the deadline past one window at most', async () => {
        const property = fc.property(cycles, (cycle) => {
            const delayMs =
                computeSchedule(cycle).deadlineAt.getTime() -
                cycle.plainDeadlineMs;
            expect(delayMs).toBeLessThanOrEqual(14.5 * HOUR_MS);
        });
        await fc.assert(property, PARAMETERS);
    });

    it('schedules no notification or alert inside the window', async () => {
        const property = fc.property(cycles, (cycle) => {
            const { startTime, endTime } = cycle.sleepHours;
            const { alertAt, notifications } = computeSchedule(cycle);

            for (const time of [
                alertAt,
                ...notifications.map(({ scheduledAtMs }) => scheduledAtMs),
            ]) {
                const minutesAfterStart = getSleepDurationMinutes(
                    startTime,
                    cycle.timeFormat.format(time),
                );
                expect(minutesAfterStart).toBeGreaterThanOrEqual(
                    getSleepDurationMinutes(startTime, endTime),
                );
            }
        });
        await fc.assert(property, PARAMETERS);
    });

    it('always schedules a final reminder before the deadline', async () => {
        const property = fc.property(cycles, (cycle) => {
            const { deadlineAt, notifications } = computeSchedule(cycle);

            const reminder = notifications.find(
                ({ kind }) => kind === 'reminder_1h',
            );
            expect(reminder?.scheduledAtMs).toBeGreaterThan(
                cycle.startedAt.getTime(),
            );
            expect(reminder?.scheduledAtMs).toBeLessThan(deadlineAt.getTime());
        });
        await fc.assert(property, PARAMETERS);
    });

    it('always schedules events at the deadline and at the alert', async () => {
        const property = fc.property(cycles, (cycle) => {
            const { deadlineAt, alertAt, notifications } =
                computeSchedule(cycle);

            expect(notifications).toContainEqual({
                kind: 'overdue',
                scheduledAtMs: deadlineAt.getTime(),
            });
            expect(notifications).toContainEqual({
                kind: 'alerted',
                scheduledAtMs: alertAt.getTime(),
            });
        });
        await fc.assert(property, PARAMETERS);
    });
});
