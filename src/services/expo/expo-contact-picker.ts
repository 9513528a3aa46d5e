import type {
    ContactPicker,
    ContactPickResult,
    PickedContact,
} from '@/src/services/contact-picker';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import {
    presentContactPickerAsync,
    type ExistingContact,
} from 'expo-contacts/legacy';

function buildPickedContact(
    name: string | null | undefined,
    phones: { number?: string | null }[] = [],
): PickedContact {
    return {
        name: name ?? '',
        phoneNumbers: phones.flatMap(({ number }) => (number ? [number] : [])),
    };
}

async function pickContactWithFullAccess(): Promise<PickedContact | null> {
    const contact = await Contact.presentPicker();
    if (!contact) {
        return null;
    }
    return buildPickedContact(
        await contact.getFullName(),
        await contact.getPhones(),
    );
}

/** A Korean name has the family name first and no space. */
function formatFullName({
    firstName = '',
    lastName = '',
}: ExistingContact): string {
    return /[가-힣]/.test(lastName)
        ? `${lastName}${firstName}`
        : `${firstName} ${lastName}`.trim();
}

/**
 * Contact.presentPicker returns only an id, which iOS limited access may not
 * cover. The legacy picker returns the fields of the picked contact directly.
 */
async function pickContactWithLimitedAccess(): Promise<PickedContact | null> {
    const contact = await presentContactPickerAsync();
    if (!contact) {
        return null;
    }
    // On iOS the result has no `name`, although its type declares one.
    return buildPickedContact(formatFullName(contact), contact.phoneNumbers);
}

export function createExpoContactPicker(): ContactPicker {
    return {
        async pickContact(): Promise<ContactPickResult> {
            const permission = await requestPermissionsAsync();
            if (!permission.granted) {
                return { outcome: 'denied' };
            }
            const contact =
                permission.accessPrivileges === 'limited'
                    ? await pickContactWithLimitedAccess()
                    : await pickContactWithFullAccess();
            return contact
                ? { outcome: 'picked', contact }
                : { outcome: 'cancelled' };
        },
    };
}
