import { MAX_NAME_LENGTH, normalizeName } from '@/server/src/input-rules/name';
import {
    formatPhoneNumber,
    parseMobileNumber,
} from '@/server/src/input-rules/phone-number';
import type {
    ContactPicker,
    PickedContact,
} from '@/src/services/contact-picker';

type ContactProblem =
    'denied' | 'failed' | 'no_number' | 'no_mobile_number' | 'name_truncated';

interface ContactDetails {
    /** `mobileNumbers` are distinct and formatted for display. */
    contact: { name: string; mobileNumbers: string[] } | null;
    problems: ContactProblem[];
}

function extractContactDetails({
    name,
    phoneNumbers,
}: PickedContact): ContactDetails {
    const codePoints = [...normalizeName(name.replace(/\s+/g, ' '))];
    const mobileNumbers = phoneNumbers
        .map((phoneNumber) => parseMobileNumber(phoneNumber).e164)
        .filter((e164) => e164 !== null)
        .map(formatPhoneNumber);

    const problems: ContactProblem[] = [];
    if (mobileNumbers.length === 0) {
        problems.push(
            phoneNumbers.length === 0 ? 'no_number' : 'no_mobile_number',
        );
    }
    if (codePoints.length > MAX_NAME_LENGTH) {
        problems.push('name_truncated');
    }
    return {
        contact: {
            name: codePoints.slice(0, MAX_NAME_LENGTH).join('').trim(),
            mobileNumbers: [...new Set(mobileNumbers)],
        },
        problems,
    };
}

/** Opens the picker and reduces its result to what the editor accepts. */
export async function pickContactDetails(
    contactPicker: ContactPicker,
): Promise<ContactDetails> {
    try {
        const result = await contactPicker.pickContact();
        if (result.outcome === 'picked') {
            return extractContactDetails(result.contact);
        }
        return {
            contact: null,
            problems: result.outcome === 'denied' ? ['denied'] : [],
        };
    } catch {
        return { contact: null, problems: ['failed'] };
    }
}
