import { i18n } from '@/src/i18n/i18n';
import { formatNames } from './format-names';

const people = [{ name: 'Minjun' }, { name: 'Jiwoo' }, { name: 'Seoyeon' }];

describe('formatNames', () => {
    it.each([
        [1, 'Minjun'],
        [2, 'Minjun and Jiwoo'],
        [3, 'Minjun, Jiwoo and Seoyeon'],
    ])('formats %i names as "%s"', (nameCount, expectedText) => {
        expect(formatNames(people.slice(0, nameCount))).toBe(expectedText);
    });

    it('adds the honorific to every Korean name', async () => {
        await i18n.changeLanguage('ko');

        expect(formatNames([{ name: '민준' }, { name: '지우' }])).toBe(
            '민준님, 지우님',
        );
    });
});
