import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    NativeContact,
    nativeContacts,
} from './test-support/fake-native-contacts';
import { createExpoContactPicker } from './expo-contact-picker';

const contactPicker = createExpoContactPicker();

beforeEach(() => {
    nativeContacts.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the name and every number as stored', async () => {
    nativeContacts.presentPicker.mockResolvedValue(
        new NativeContact('김민준', [
            { number: '\u202D010-1234-5678\u202C' },
            { number: '02-123-4567' },
        ]),
    );

    expect(await contactPicker.pickContact()).toEqual({
        outcome: 'picked',
        contact: {
            name: '김민준',
            phoneNumbers: ['\u202D010-1234-5678\u202C', '02-123-4567'],
        },
    });
});

it('returns empty values for a null name and a null number', async () => {
    nativeContacts.presentPicker.mockResolvedValue(
        new NativeContact(null, [{ number: null }]),
    );

    expect(await contactPicker.pickContact()).toEqual({
        outcome: 'picked',
        contact: { name: '', phoneNumbers: [] },
    });
});

it('returns cancelled when the user closes the picker', async () => {
    nativeContacts.presentPicker.mockResolvedValue(null);

    expect(await contactPicker.pickContact()).toEqual({ outcome: 'cancelled' });
});

it('returns denied without opening the picker', async () => {
    nativeContacts.requestPermissionsAsync.mockResolvedValue({
        granted: false,
    });

    expect(await contactPicker.pickContact()).toEqual({ outcome: 'denied' });
    expect(nativeContacts.presentPicker).not.toHaveBeenCalled();
});

it('rejects when the picker fails', async () => {
    nativeContacts.presentPicker.mockRejectedValue(new Error('No activity'));

    await expect(contactPicker.pickContact()).rejects.toThrow('No activity');
});

describeOnPlatform('ios', 'limited access', () => {
    beforeEach(() => {
        nativeContacts.requestPermissionsAsync.mockResolvedValue({
            granted: true,
            accessPrivileges: 'limited',
        });
    });

    it('returns a contact that the app cannot read by id', async () => {
        nativeContacts.presentContactPickerAsync.mockResolvedValue({
            firstName: 'Jiwoo',
            phoneNumbers: [{ number: '010 2222 3333' }],
        });

        expect(await contactPicker.pickContact()).toEqual({
            outcome: 'picked',
            contact: { name: 'Jiwoo', phoneNumbers: ['010 2222 3333'] },
        });
    });

    it.each([
        ['김민준', { firstName: '민준', lastName: '김' }],
        ['Jiwoo Park', { firstName: 'Jiwoo', lastName: 'Park' }],
        ['엄마', { lastName: '엄마' }],
    ])('builds the name %s from %j', async (expectedName, nameFields) => {
        nativeContacts.presentContactPickerAsync.mockResolvedValue(nameFields);

        expect(await contactPicker.pickContact()).toMatchObject({
            contact: { name: expectedName },
        });
    });

    it('returns empty values for omitted fields', async () => {
        nativeContacts.presentContactPickerAsync.mockResolvedValue({ id: '1' });

        expect(await contactPicker.pickContact()).toEqual({
            outcome: 'picked',
            contact: { name: '', phoneNumbers: [] },
        });
    });

    it('returns cancelled when the user closes the picker', async () => {
        nativeContacts.presentContactPickerAsync.mockResolvedValue(undefined);

        expect(await contactPicker.pickContact()).toEqual({
            outcome: 'cancelled',
        });
    });
});
