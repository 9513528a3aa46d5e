/** Counted in Unicode code points, after normalization. */
export const MAX_NAME_LENGTH = 20;

export type NameError = 'empty' | 'too_long' | 'invalid_characters';

// Direction marks and zero-width spaces. U+200C and U+200D are kept, because
// emoji sequences and some scripts need them.
const INVISIBLE_MARKS =
    /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Whitespace, joiners and Hangul fillers, none of which draws anything.
const BLANK_NAME = /^(?:\s|\u200c|\u200d|\u115f|\u1160|\u3164|\uffa0)*$/;

// Control characters, line separators and unpaired surrogates.
const INVALID_CHARACTERS = /[\p{Cc}\p{Cs}\u2028\u2029]/u;

export function normalizeName(input: string): string {
    return input.replace(INVISIBLE_MARKS, '').normalize('NFC').trim();
}

export function findNameError(input: string): NameError | null {
    const name = normalizeName(input);
    if (BLANK_NAME.test(name)) {
        return 'empty';
    }
    if (INVALID_CHARACTERS.test(name)) {
        return 'invalid_characters';
    }
    if (Array.from(name).length > MAX_NAME_LENGTH) {
        return 'too_long';
    }
    return null;
}
