import { en } from '@/src/i18n/en';
import { buildRelatives } from '@/test/factories';
import {
    getRequestBodies,
    getRequests,
    mockErrorResponse,
} from '@/test/http-mock';
import {
    enterText,
    fillNameAndPhone,
    pressButton,
    queryFieldError,
} from '@/test/interactions';
import { openRelativeEditor } from '@/test/open-screen';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const PHONE_LABEL = 'Mobile number';

const NUMBER_SPELLINGS = [
    '01012345678',
    '010 1234 5678',
    '010.1234.5678',
    '(010) 1234-5678',
    '+82 10-1234-5678',
    '+82 010-1234-5678',
    '０１０１２３４５６７８',
];

function getPhoneField() {
    return screen.getByLabelText(PHONE_LABEL);
}

async function saveRelative(name: string, phone: string) {
    await fillNameAndPhone(name, phone);
    await pressButton('Save');
}

beforeEach(() => openRelativeEditor(buildRelatives(2).slice(1)));

describe('the number field', () => {
    it.each(NUMBER_SPELLINGS)(
        'formats %s when it is pasted',
        async (spelling) => {
            await enterText(PHONE_LABEL, spelling);

            expect(getPhoneField()).toHaveDisplayValue('010-1234-5678');
        },
    );

    it.each(NUMBER_SPELLINGS)(
        'saves %s wrapped in U+202D and U+202C',
        async (spelling) => {
            await saveRelative('Minji', `\u202D${spelling}\u202C`);

            expect(getRequestBodies('POST /relatives')).toMatchObject([
                { phone: '010-1234-5678' },
            ]);
        },
    );

    it.each(NUMBER_SPELLINGS)(
        'formats %s when it is typed key by key',
        async (spelling) => {
            await userEvent.type(getPhoneField(), spelling, { skipBlur: true });

            expect(getPhoneField()).toHaveDisplayValue('010-1234-5678');
        },
    );

    it('leaves an edit in the middle as typed until the field loses focus', async () => {
        await enterText(PHONE_LABEL, '0101245678');

        await enterText(PHONE_LABEL, '010-12345-678');
        expect(getPhoneField()).toHaveDisplayValue('010-12345-678');

        await fireEvent(getPhoneField(), 'blur');
        expect(getPhoneField()).toHaveDisplayValue('010-1234-5678');
    });

    it.each([
        ['02-123-4567', 'not_mobile'],
        ['070-1234-5678', 'not_mobile'],
        ['+1 202 555 0100', 'foreign'],
        ['010-1234-567', 'too_short'],
        ['010-1234-56789', 'too_long'],
        ['010-1234-ABCD', 'malformed'],
        ['', 'empty'],
    ] as const)('refuses "%s" as %s', async (phone, reason) => {
        await saveRelative('Minji', phone);

        expect(
            queryFieldError(PHONE_LABEL, en.fields.phoneErrors[reason]),
        ).toBeOnTheScreen();
        expect(getRequests('POST /relatives')).toEqual([]);
    });

    it.each([
        ['OWN_PHONE', '01055550000', en.errors.codes.OWN_PHONE],
        ['DUPLICATE_PHONE', '01022223333', 'Junho already has this number.'],
    ] as const)(
        'shows the server’s %s beside the field',
        async (code, phone, expectedMessage) => {
            mockErrorResponse('POST /relatives', 409, { code, field: 'phone' });

            await saveRelative('Minji', phone);
            await fireEvent(getPhoneField(), 'blur');

            expect(
                queryFieldError(PHONE_LABEL, expectedMessage),
            ).toBeOnTheScreen();
        },
    );

    it('clears its error once the number is corrected', async () => {
        await saveRelative('Minji', '010-1234-567');

        await enterText(PHONE_LABEL, '010-1234-5678');

        expect(screen.queryByRole('alert')).toBeNull();
    });
});

describe('the name field', () => {
    it.each([
        ['20 Hangul syllables', '김'.repeat(20)],
        ['20 decomposed Hangul syllables', '김'.repeat(20).normalize('NFD')],
        ['20 emoji', '😀'.repeat(20)],
        ['a joined emoji', '엄마 👩‍👧'],
    ])('posts %s whole', async (_description, name) => {
        await saveRelative(name, '01012345678');

        expect(getRequestBodies('POST /relatives')).toMatchObject([{ name }]);
    });

    it.each([
        ['empty', '   '],
        ['too_long', '김'.repeat(21)],
        ['invalid_characters', 'Min\nji'],
    ] as const)('shows the %s error beside the field', async (reason, name) => {
        await saveRelative(name, '01012345678');

        expect(
            queryFieldError('Name', en.fields.nameErrors[reason]),
        ).toBeOnTheScreen();
        expect(getRequests('POST /relatives')).toEqual([]);
    });

    it('neither rewrites nor limits Hangul that is being composed', async () => {
        const composingText = '김\u1106\u1175ㄴ';

        await enterText('Name', composingText);

        expect(screen.getByLabelText('Name')).toHaveProp(
            'value',
            composingText,
        );
        expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
    });
});
