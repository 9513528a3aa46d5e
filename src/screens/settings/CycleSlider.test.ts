import { en } from '@/src/i18n/en';
import { buildInstant, flushUpdates } from '@/test/clock';
import { buildCheckedInUser } from '@/test/factories';
import {
    getRequestBodies,
    getRequests,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { openTab, queryHeading, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

/** The native slider is hidden from screen readers, so it has no role. */
async function fireSliderEvent(eventName: string, value: number) {
    const [slider] = screen.container.queryAll(
        ({ type }) => type === 'RNCSlider',
    );
    await fireEvent(slider!, eventName, { nativeEvent: { value } });
    await flushUpdates();
}

async function fireScreenReaderAction(actionName: string) {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName },
    });
    await flushUpdates();
}

beforeEach(async () => {
    await renderApp();
    await openTab('Settings');
    mockUserResponse(
        'PATCH /me',
        buildCheckedInUser({
            cycleHours: 7,
            deadlineAt: buildInstant('21:00'),
        }),
    );
});

describe('the cycle slider', () => {
    it('shows the value during a drag without saving it', async () => {
        await fireSliderEvent('onRNCSliderValueChange', 5);

        expect(queryHeading('Confirm every 5 hours')).toBeOnTheScreen();
        expect(getRequests('PATCH /me')).toEqual([]);
    });

    it('saves on release', async () => {
        await fireSliderEvent('onRNCSliderSlidingComplete', 7);

        expect(getRequestBodies('PATCH /me')).toEqual([{ cycleHours: 7 }]);
    });

    it.each([
        ['1 hour', 1],
        ['7 hours', 7],
    ])('saves a tap on %s', async (label, cycleHours) => {
        await selectOption(label);

        expect(getRequestBodies('PATCH /me')).toEqual([{ cycleHours }]);
    });

    it.each([
        ['increment', 4],
        ['decrement', 2],
    ])('saves a screen reader’s %s action', async (actionName, cycleHours) => {
        await fireScreenReaderAction(actionName);

        expect(getRequestBodies('PATCH /me')).toEqual([{ cycleHours }]);
    });

    it('ignores an increment past 7 hours', async () => {
        await selectOption('7 hours');

        await fireScreenReaderAction('increment');

        expect(getRequests('PATCH /me')).toHaveLength(1);
    });

    it('rolls back and explains a failure', async () => {
        setNetworkAvailable(false);

        await selectOption('7 hours');

        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
            text: '3 hours',
        });
        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
    });

    it('says that a change counts as a check-in', () => {
        expect(screen.getByText(/counts as a check-in/)).toBeOnTheScreen();
    });

    it('restarts the countdown on Home', async () => {
        await selectOption('7 hours');

        await openTab('Home');

        expect(screen.getByText('7:00:00')).toBeOnTheScreen();
    });
});
