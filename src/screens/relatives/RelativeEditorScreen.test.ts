import { en } from '@/src/i18n/en';
import { runAndFlush } from '@/test/clock';
import { buildRelative } from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import {
    enterText,
    fillNameAndPhone,
    openTab,
    pressButton,
    queryButton,
    queryHeading,
    selectOption,
} from '@/test/interactions';
import { openRelativeEditor } from '@/test/open-screen';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const PHONE_LABEL = 'Mobile number';

describe('adding a relative', () => {
    beforeEach(async () => {
        await openRelativeEditor();
        await fillNameAndPhone('Minji', '01012345678');
    });

    it('posts the name, number and chosen relation', async () => {
        await selectOption('Neighbour');

        await pressButton('Save');

        expect(getRequestBodies('POST /relatives')).toEqual([
            { name: 'Minji', phone: '010-1234-5678', relation: 'neighbour' },
        ]);
    });

    it('returns to a list that has the relative before it is refetched', async () => {
        delayResponse('GET /relatives');

        await pressButton('Save');

        expect(queryButton('Edit, Minji')).toBeOnTheScreen();
    });

    it('shows the full number in a toast', async () => {
        await pressButton('Save');

        expect(
            screen.getByText('Saved Minji, 010-1234-5678'),
        ).toBeOnTheScreen();
    });

    it('posts once for a double tap on Save within one frame', async () => {
        const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

        await runAndFlush(() => {
            onClick();
            onClick();
        });

        expect(getRequests('POST /relatives')).toHaveLength(1);
    });

    it('keeps the input after a failed save', async () => {
        setNetworkAvailable(false);

        await pressButton('Save');

        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minji');
        expect(screen.getByLabelText(PHONE_LABEL)).toHaveDisplayValue(
            '010-1234-5678',
        );
    });

    it('explains that the limit was reached on another device', async () => {
        mockErrorResponse('POST /relatives', 409, {
            code: 'RELATIVE_LIMIT_REACHED',
        });

        await pressButton('Save');

        expect(
            screen.getByText('You can add up to 3 people.'),
        ).toBeOnTheScreen();
    });

    it('does not change screens when a slow save finishes after the user has left', async () => {
        const releaseResponse = delayResponse('POST /relatives');
        await pressButton('Save');
        await pressButton(/^Back/);
        await openTab('Home');

        await releaseResponse();

        expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });
});

describe('leaving the editor', () => {
    beforeEach(() => openRelativeEditor());

    it('does not ask without changes', async () => {
        await pressButton(/^Back/);

        expect(queryButton('Add relative')).toBeOnTheScreen();
    });

    it('keeps the input when the user chooses to keep editing', async () => {
        await enterText('Name', 'Minji');
        await pressButton(/^Back/);

        await pressButton(en.unsavedChanges.keepEditing);

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minji');
    });

    it('returns to the list when the user discards the input', async () => {
        await enterText('Name', 'Minji');
        await pressButton(/^Back/);

        await pressButton(en.unsavedChanges.discard);

        expect(queryButton('Add relative')).toBeOnTheScreen();
    });

    it('asks after a failed save', async () => {
        await fillNameAndPhone('Minji', '01012345678');
        setNetworkAvailable(false);
        await pressButton('Save');

        await pressButton(/^Back/);

        expect(queryHeading(en.unsavedChanges.title)).toBeOnTheScreen();
    });
});

describe('editing a relative', () => {
    beforeEach(async () => {
        await renderApp({ relatives: [buildRelative({ relation: 'friend' })] });
        await openTab('Relatives');
        await pressButton('Edit, Minji');
    });

    it('starts from the saved values', () => {
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minji');
        expect(screen.getByLabelText(PHONE_LABEL)).toHaveDisplayValue(
            '010-1234-5678',
        );
        expect(screen.getByRole('radio', { name: 'Friend' })).toBeChecked();
    });

    it('replaces the relative in the list before it is refetched', async () => {
        mockResponse(
            'PATCH /relatives/relative-1',
            buildRelative({ name: 'Minji Kim' }),
        );
        delayResponse('GET /relatives');
        await enterText('Name', 'Minji Kim');

        await pressButton('Save');

        expect(queryButton(/^Edit, /)).toHaveAccessibleName('Edit, Minji Kim');
    });
});
