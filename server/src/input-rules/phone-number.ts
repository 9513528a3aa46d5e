import { parseDigits, parsePhoneNumberWithError } from 'libphonenumber-js';

export type PhoneNumberError =
    'empty' | 'foreign' | 'not_mobile' | 'too_short' | 'too_long' | 'malformed';

type ParseResult =
    { e164: string; error: null } | { e164: null; error: PhoneNumberError };

const COUNTRY_CALLING_CODE = '82';
const MOBILE_PREFIX = '10';
const NATIONAL_NUMBER_LENGTH = 10;

// Whitespace, dots, brackets, dashes, and the invisible characters that
// contact apps and messengers put around a number.
const SEPARATORS =
    /[\s.()[\]/\u00ad\u00b7\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212-]/g;

/** Parses any ordinary spelling of a Korean mobile number (010 and 8 digits). */
export function parseMobileNumber(input: string): ParseResult {
    // NFKC converts full-width digits and punctuation to ASCII.
    const compactInput = input.normalize('NFKC').replace(SEPARATORS, '');
    if (compactInput === '') {
        return { e164: null, error: 'empty' };
    }
    if (!/^\+?\d+$/.test(compactInput)) {
        return { e164: null, error: 'malformed' };
    }

    const digits = parseDigits(compactInput);
    if (
        compactInput.startsWith('+') &&
        !digits.startsWith(COUNTRY_CALLING_CODE)
    ) {
        return { e164: null, error: 'foreign' };
    }

    const nationalNumber = digits.replace(/^(0082|82)?0?/, '');
    if (
        !MOBILE_PREFIX.startsWith(nationalNumber.slice(0, MOBILE_PREFIX.length))
    ) {
        return { e164: null, error: 'not_mobile' };
    }
    if (nationalNumber.length < NATIONAL_NUMBER_LENGTH) {
        return { e164: null, error: 'too_short' };
    }
    if (nationalNumber.length > NATIONAL_NUMBER_LENGTH) {
        return { e164: null, error: 'too_long' };
    }
    return { e164: `+${COUNTRY_CALLING_CODE}${nationalNumber}`, error: null };
}

/** Formats `+821012345678` as `010-1234-5678`. */
export function formatPhoneNumber(e164: string): string {
    return parsePhoneNumberWithError(e164).formatNational();
}

/** Formats `+821012345678` as `010-****-5678`. */
export function maskPhoneNumber(e164: string): string {
    return formatPhoneNumber(e164).replace(/-\d+-/, '-****-');
}
