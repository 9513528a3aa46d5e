import { i18n } from '@/src/i18n/i18n';
import { buildInstant, TEST_START_TIME } from '@/test/clock';
import { formatDateTime, formatDuration, formatLongDate } from './format-time';

describe('formatDateTime on January 8', () => {
    it.each([
        ['en', '00:05', 8, '12:05 AM'],
        ['en', '12:00', 8, '12:00 PM'],
        ['en', '00:00', 9, '12:00 AM tomorrow'],
        ['en', '23:59', 7, '11:59 PM yesterday'],
        ['en', '21:30', 11, '9:30 PM on Jan 11'],
        ['ko', '00:05', 8, '오전 12:05'],
        ['ko', '12:00', 8, '오후 12:00'],
        ['ko', '08:00', 9, '내일 오전 8:00'],
        ['ko', '23:59', 7, '어제 오후 11:59'],
        ['ko', '21:30', 11, '1월 11일 오후 9:30'],
    ])(
        'in %s formats %s on day %i as "%s"',
        async (locale, time, dayOfMonth, expectedText) => {
            await i18n.changeLanguage(locale);

            const text = formatDateTime(
                buildInstant(time, dayOfMonth),
                TEST_START_TIME,
            );

            expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText);
        },
    );
});

describe('formatLongDate', () => {
    it.each([
        ['en', 'Friday, Jan 8'],
        ['ko', '1월 8일 금요일'],
    ])('in %s gives "%s"', async (locale, expectedText) => {
        await i18n.changeLanguage(locale);

        expect(formatLongDate(TEST_START_TIME)).toBe(expectedText);
    });
});

describe('formatDuration', () => {
    it.each([
        [0, '0:00:00'],
        [3599, '0:59:59'],
        [3661, '1:01:01'],
        [93_600, '26:00:00'],
    ])('formats %i seconds as %s', (totalSeconds, expectedText) => {
        expect(formatDuration(totalSeconds)).toBe(expectedText);
    });
});
