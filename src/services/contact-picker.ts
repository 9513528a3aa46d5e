export interface PickedContact {
    /** Empty when the contact has no name. */
    name: string;
    /** As stored in the address book, neither validated nor normalized. */
    phoneNumbers: string[];
}

export type ContactPickResult =
    | { outcome: 'picked'; contact: PickedContact }
    | { outcome: 'cancelled' }
    | { outcome: 'denied' };

export interface ContactPicker {
    /** Rejects when the system picker fails. */
    pickContact(): Promise<ContactPickResult>;
}
