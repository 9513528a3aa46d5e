import { expect, it } from 'vitest';
import { normalizeInviteCode } from './invite-code.js';

it.each([
    'k7qm4xwd',
    'K7QM-4XWD',
    ' k7qm 4xwd\n',
    'Ｋ７ＱＭ－４ＸＷＤ',
    '\u202dK7QM–4XWD\u202c',
])('normalizes the invite code %j', (input) => {
    expect(normalizeInviteCode(input)).toBe('K7QM4XWD');
});
