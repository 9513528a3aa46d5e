import {
    formatPhoneNumber,
    parseMobileNumber,
} from '@/server/src/input-rules/phone-number';

/** Formats a complete or partly typed 010 number. Other text is unchanged. */
export function formatPhoneInput(text: string): string {
    const { e164 } = parseMobileNumber(text);
    if (e164 !== null) {
        return formatPhoneNumber(e164);
    }
    // libphonenumber's AsYouType would regroup the digits at the tenth one.
    const groups = /^(010)(\d{0,4})(\d*)$/.exec(text.replace(/[\s-]/g, ''));
    return groups ? groups.slice(1).filter(Boolean).join('-') : text;
}

/**
 * Formats an edit at the end of the text. Replacing the text moves the cursor
 * to the end, so an edit elsewhere stays as typed until the field loses focus.
 */
export function formatPhoneEdit(previousText: string, text: string): string {
    const isEditAtEnd =
        text.startsWith(previousText) ||
        previousText.startsWith(text) ||
        text.at(-1) !== previousText.at(-1);
    return isEditAtEnd ? formatPhoneInput(text) : text;
}
