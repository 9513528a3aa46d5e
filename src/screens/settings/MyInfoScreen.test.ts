import { en } from '@/src/i18n/en';
import { buildNewUser, buildPausedUser, buildUser } from '@/test/factories';
import {
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockUserResponse,
} from '@/test/http-mock';
import {
    enterText,
    fillNameAndPhone,
    openTab,
    pressButton,
    queryButton,
    queryFieldError,
    queryHeading,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

describe('My info for a new user', () => {
    beforeEach(async () => {
        await renderApp({ user: buildNewUser(), relatives: [] });
        mockUserResponse('PATCH /me', buildPausedUser({ lastCheckInAt: null }));
    });

    it.each([
        ['Add relative', 'Relatives', 'Who should we text?'],
        ['Create group', 'Groups', 'Name your group'],
        ['Join group', 'Groups', 'Join with your code'],
    ])(
        'opens before %s and then continues',
        async (action, tab, expectedHeading) => {
            await openTab(tab);
            await pressButton(action);

            await fillNameAndPhone('Kim Sunja', '01055550000');
            await pressButton(en.myInfo.saveAndContinue);

            expect(queryHeading(expectedHeading)).toBeOnTheScreen();
        },
    );

    it('does not save a name without a number', async () => {
        await pressButton(/^Add a relative/);
        await enterText('Name', 'Kim Sunja');

        await pressButton(en.myInfo.saveAndContinue);

        expect(
            queryFieldError('Mobile number', en.fields.phoneErrors.empty),
        ).toBeOnTheScreen();
        expect(getRequests('PATCH /me')).toEqual([]);
    });
});

describe('My info in Settings', () => {
    beforeEach(async () => {
        await renderApp();
        await openTab('Settings');
        await pressButton(/^My info/);
    });

    it('previews the masked number that texts show', () => {
        expect(
            screen.getByText('Kim Sunja (010-****-0000)', { exact: false }),
        ).toBeOnTheScreen();
    });

    it('saves the name and number together and returns to Settings', async () => {
        mockUserResponse('PATCH /me', buildUser({ name: 'Sunja' }));
        await enterText('Name', 'Sunja');

        await pressButton('Save');

        expect(getRequestBodies('PATCH /me')).toEqual([
            { name: 'Sunja', phone: '010-5555-0000' },
        ]);
        expect(queryButton(/^My info, Sunja/)).toBeOnTheScreen();
    });

    it('refuses a relative’s number beside the field', async () => {
        mockErrorResponse('PATCH /me', 409, {
            code: 'OWN_PHONE',
            field: 'phone',
        });
        await enterText('Mobile number', '01012345678');

        await pressButton('Save');

        expect(
            queryFieldError('Mobile number', en.errors.codes.OWN_PHONE),
        ).toBeOnTheScreen();
    });
});
