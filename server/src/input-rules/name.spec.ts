import { describe, expect, it } from 'vitest';
import { findNameError, normalizeName } from './name.js';

describe('normalizeName', () => {
    it.each([
        ['trims whitespace', '  Kim Sunja\n', 'Kim Sunja'],
        ['composes decomposed Hangul', '김순자'.normalize('NFD'), '김순자'],
        ['strips direction marks', '\u202d 김순자 \u202c', '김순자'],
        ['keeps emoji joiners', '👩\u200d👧', '👩\u200d👧'],
    ])('%s', (_title, input, expected) => {
        expect(normalizeName(input)).toBe(expected);
    });
});

describe('findNameError', () => {
    it.each([
        'A',
        "O'Neil <b>",
        '가'.repeat(20),
        '각'.repeat(20).normalize('NFD'),
        '😀'.repeat(20),
    ])('accepts %j', (input) => {
        expect(findNameError(input)).toBeNull();
    });

    it.each([
        ['', 'empty'],
        ['  \u200b', 'empty'],
        ['\u3164', 'empty'],
        ['가'.repeat(21), 'too_long'],
        ['Kim\nSunja', 'invalid_characters'],
        ['Kim\0', 'invalid_characters'],
        ['Kim\ud83d', 'invalid_characters'],
    ])('refuses %j as %s', (input, expected) => {
        expect(findNameError(input)).toBe(expected);
    });
});
