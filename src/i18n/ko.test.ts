import { en } from './en';
import { ko } from './ko';

function listTexts(texts: object, prefix = ''): [key: string, text: string][] {
    return Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : listTexts(value, `${prefix}${key}.`),
    );
}

/** Maps each key to its matches. Korean has no singular `_one` keys. */
function findMatchesByKey(texts: object, pattern: RegExp) {
    return Object.fromEntries(
        listTexts(texts)
            .filter(([key]) => !key.endsWith('_one'))
            .map(([key, text]) => [key, new Set(text.match(pattern))]),
    );
}

describe('the Korean texts', () => {
    it.each([
        ['placeholders', /\{\{.*?\}\}/g],
        ['highlight tags', /<\/?em>/g],
    ])('have the keys and %s of the English texts', (_description, pattern) => {
        expect(findMatchesByKey(ko, pattern)).toEqual(
            findMatchesByKey(en, pattern),
        );
    });
});
