import { en } from '@/src/i18n/en';
import { buildRelative } from '@/test/factories';
import { mockResponse } from '@/test/http-mock';
import {
    fillNameAndPhone,
    pressButton,
    queryButton,
} from '@/test/interactions';
import { openRelativeEditor } from '@/test/open-screen';

async function saveRelative() {
    await fillNameAndPhone('Minji', '01012345678');
    mockResponse('GET /relatives', [buildRelative()]);
    await pressButton('Save');
}

beforeEach(async () => {
    await openRelativeEditor();
    await saveRelative();
});

describe('the sleep hours offer', () => {
    it('follows the first saved relative and opens the sheet', async () => {
        await pressButton(en.sleepHours.offerAction);

        expect(queryButton(en.sleepHours.turnOn)).toBeOnTheScreen();
    });

    it('is not repeated for the next relative once it is declined', async () => {
        await pressButton(en.common.notNow);

        await pressButton('Add relative');
        await saveRelative();

        expect(queryButton(en.sleepHours.offerAction)).toBeNull();
    });
});
