import { describe, expect, it } from 'vitest';
import {
    formatPhoneNumber,
    maskPhoneNumber,
    parseMobileNumber,
} from './phone-number.js';

describe('parseMobileNumber', () => {
    it.each([
        '01012345678',
        '010-1234-5678',
        '010 1234 5678',
        '010.1234.5678',
        '(010) 1234-5678',
        ' 010-1234-5678\n',
        '+821012345678',
        '+82 10-1234-5678',
        '+82 010-1234-5678',
        '0082 10 1234 5678',
        '+82 (0)10 1234 5678',
        '(+82) 10 1234 5678',
        '82-10-1234-5678',
        '０１０－１２３４－５６７８',
        '\u202d010-1234-5678\u202c',
        '\u202a+82\u00a010\u20111234\u20115678\u202c',
        '\u200e010–1234–5678',
    ])('converts %j to E.164', (input) => {
        expect(parseMobileNumber(input)).toEqual({
            e164: '+821012345678',
            error: null,
        });
    });

    it.each([
        ['', 'empty'],
        [' \u202d\u202c ', 'empty'],
        ['+1 202 555 0100', 'foreign'],
        ['+86 10 1234 5678', 'foreign'],
        ['02-123-4567', 'not_mobile'],
        ['070-1234-5678', 'not_mobile'],
        ['011-123-4567', 'not_mobile'],
        ['+82 2 123 4567', 'not_mobile'],
        ['01', 'too_short'],
        ['010-123-4567', 'too_short'],
        ['010-1234-56789', 'too_long'],
        ['010-1234-567x', 'malformed'],
        ['01012345678,01087654321', 'malformed'],
        ['010+12345678', 'malformed'],
        ['01012345678\0', 'malformed'],
    ])('refuses %j as %s', (input, error) => {
        expect(parseMobileNumber(input)).toEqual({ e164: null, error });
    });
});

describe('formatPhoneNumber', () => {
    it.each([
        ['+821012345678', '010-1234-5678'],
        ['+821000000000', '010-0000-0000'],
    ])('formats %s as %s', (e164, expected) => {
        expect(formatPhoneNumber(e164)).toBe(expected);
    });
});

describe('maskPhoneNumber', () => {
    it('keeps the first 3 and the last 4 digits', () => {
        expect(maskPhoneNumber('+821012345678')).toBe('010-****-5678');
    });
});
