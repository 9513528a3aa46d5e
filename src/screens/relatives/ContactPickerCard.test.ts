import { en } from '@/src/i18n/en';
import { services } from '@/test/device';
import { getRequestBodies, getRequests } from '@/test/http-mock';
import {
    fillNameAndPhone,
    pressButton,
    selectOption,
} from '@/test/interactions';
import { openRelativeEditor } from '@/test/open-screen';
import { screen } from '@testing-library/react-native';

const PICK_LABEL = /^Pick from contacts/;
const PHONE_LABEL = 'Mobile number';

async function pickContact(phoneNumbers: string[], name = 'Minji') {
    services.contactPicker.pickContact.mockResolvedValue({
        outcome: 'picked',
        contact: { name, phoneNumbers },
    });
    await pressButton(PICK_LABEL);
}

function getFieldValues() {
    return ['Name', PHONE_LABEL].map(
        (label) => screen.getByLabelText(label).props.value,
    );
}

beforeEach(() => openRelativeEditor());

describe('a picked contact', () => {
    it('fills both fields when it has one number', async () => {
        await pickContact(['\u202D+82\u00A010\u20111234\u20115678\u202C']);

        expect(getFieldValues()).toEqual(['Minji', '010-1234-5678']);
    });

    it('needs no choice between two spellings of one number and a landline', async () => {
        await pickContact(['02-123-4567', '01012345678', '+82 10-1234-5678']);

        expect(getFieldValues()).toEqual(['Minji', '010-1234-5678']);
    });

    it('lets the user choose among several mobile numbers', async () => {
        await pickContact(['01012345678', '01099998888']);
        expect(getFieldValues()).toEqual(['Minji', '']);

        await selectOption('010-9999-8888');
        expect(getFieldValues()).toEqual(['Minji', '010-9999-8888']);
    });

    it('sends only the chosen name and number to the server', async () => {
        await pickContact(['01012345678', '01099998888', '02-123-4567']);
        await selectOption('010-1234-5678');

        await pressButton('Save');

        expect(getRequestBodies('POST /relatives')).toEqual([
            { name: 'Minji', phone: '010-1234-5678', relation: 'family' },
        ]);
    });

    it.each([
        ['no number', [], en.contacts.problems.no_number],
        [
            'no mobile number',
            ['02-123-4567', '+1 202 555 0100'],
            en.contacts.problems.no_mobile_number,
        ],
    ])(
        'fills the name and explains that it has %s',
        async (_description, phoneNumbers, expectedMessage) => {
            await pickContact(phoneNumbers);

            expect(getFieldValues()).toEqual(['Minji', '']);
            expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        },
    );

    it('does not keep the number of the contact picked before it', async () => {
        await pickContact(['01012345678']);

        await pickContact([], 'Junho');

        expect(getFieldValues()).toEqual(['Junho', '']);
    });

    it.each([
        ['Hangul syllables', '김', '김'],
        ['decomposed Hangul syllables', '김'.normalize('NFD'), '김'],
        ['emoji', '😀', '😀'],
    ])(
        'has a name of 21 %s shortened to 20',
        async (_description, character, expectedCharacter) => {
            await pickContact(['01012345678'], character.repeat(21));

            expect(getFieldValues()).toEqual([
                expectedCharacter.repeat(20),
                '010-1234-5678',
            ]);
            expect(
                screen.getByText(en.contacts.problems.name_truncated),
            ).toBeOnTheScreen();
        },
    );
});

describe('the picker', () => {
    it('changes nothing when it is cancelled', async () => {
        await fillNameAndPhone('Junho', '0102222');
        services.contactPicker.pickContact.mockResolvedValue({
            outcome: 'cancelled',
        });

        await pressButton(PICK_LABEL);

        expect(getFieldValues()).toEqual(['Junho', '010-2222']);
        expect(screen.queryByText(en.contacts.problems.failed)).toBeNull();
    });

    it('explains its own failure', async () => {
        services.contactPicker.pickContact.mockRejectedValue(
            new Error('picker failed'),
        );

        await pressButton(PICK_LABEL);

        expect(screen.getByText(en.contacts.problems.failed)).toBeOnTheScreen();
    });
});

describe('a denied permission', () => {
    beforeEach(async () => {
        services.contactPicker.pickContact.mockResolvedValue({
            outcome: 'denied',
        });
        await pressButton(PICK_LABEL);
    });

    it('is explained', () => {
        expect(screen.getByText(en.contacts.problems.denied)).toBeOnTheScreen();
    });

    it('comes with a link to the system settings', async () => {
        await pressButton(en.common.openSettings);

        expect(services.systemActions.openSettings).toHaveBeenCalledTimes(1);
    });

    it('leaves the manual fields usable', async () => {
        await fillNameAndPhone('Minji', '01012345678');

        await pressButton('Save');

        expect(getRequests('POST /relatives')).toHaveLength(1);
    });
});
