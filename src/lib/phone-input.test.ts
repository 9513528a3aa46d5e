import { formatPhoneEdit } from './phone-input';

describe('formatPhoneEdit', () => {
    it.each([
        ['adds the first hyphen', '010', '0101', '010-1'],
        ['adds the second hyphen', '010-1234', '010-12345', '010-1234-5'],
        [
            'keeps the groups at the tenth digit',
            '010-1234-56',
            '010-1234-567',
            '010-1234-567',
        ],
        ['removes a trailing hyphen after a backspace', '010-1', '010-', '010'],
        [
            'formats a number pasted over another',
            '010-1234-5678',
            '+82 10 9999 0000',
            '010-9999-0000',
        ],
        [
            'leaves a deletion in the middle as typed',
            '010-1234-5678',
            '010-124-5678',
            '010-124-5678',
        ],
        ['leaves a landline as typed', '02-123', '02-1234', '02-1234'],
    ])('%s', (_description, previousText, text, expectedText) => {
        expect(formatPhoneEdit(previousText, text)).toBe(expectedText);
    });
});
