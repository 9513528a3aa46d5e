export const INVITE_CODE_LENGTH = 8;

// Whitespace, dashes and the invisible characters that come with pasted text.
const SEPARATORS = /[\s\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212-]/g;

/** Converts a typed or pasted code, such as `abcd-2345`, to its stored form. */
export function normalizeInviteCode(input: string): string {
    return input.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}
