import { describe, expect, it } from 'vitest';
import { buildNotificationContent } from './notification-content.js';

const TIMES = { lastCheckIn: '12:40', deadline: '15:40', alert: '16:10' };

describe.each(['en', 'ko'] as const)(
    'buildNotificationContent in %s',
    (locale) => {
        it.each([
            ['reminder_24h', ['12:40', '15:40']],
            ['reminder_6h', ['12:40', '15:40']],
            ['reminder_1h', ['12:40', '15:40']],
            ['overdue', ['12:40', '16:10']],
            ['alerted', ['12:40', '16:10']],
            ['no_relatives', ['12:40']],
            ['resumed', ['15:40']],
        ] as const)('names the clock times of %s', (kind, expectedTimes) => {
            const { body } = buildNotificationContent(kind, locale, TIMES);

            expect(body.match(/\d+:\d+/g)).toEqual(expectedTimes);
        });

        it.each([
            ['reminder_6h', 'early_reminders'],
            ['reminder_1h', 'reminders'],
            ['overdue', 'alerts'],
        ] as const)('puts %s on the %s channel', (kind, expected) => {
            expect(
                buildNotificationContent(kind, locale, TIMES).channelId,
            ).toBe(expected);
        });
    },
);
