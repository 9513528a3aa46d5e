const WORD_JOINER = '\u2060';

/** Removes the line break opportunities inside Korean words. */
export function joinHangulSyllables(text: string): string {
    return text.replace(/(\S)(?=[가-힣])/g, `$1${WORD_JOINER}`);
}
