const SHARED_CODE_PATTERN = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/g;

/** Formats `K7QM4XPD` as `K7QM-4XPD`. */
export function formatInviteCode(code: string): string {
    return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Finds the code in a pasted invite message. Other text is unchanged. */
export function extractInviteCode(text: string): string {
    return text.match(SHARED_CODE_PATTERN)?.at(-1) ?? text;
}
