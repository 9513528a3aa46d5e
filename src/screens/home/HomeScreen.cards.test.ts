import { en } from '@/src/i18n/en';
import { buildInstant, setClockTime, TEST_START_TIME } from '@/test/clock';
import {
    buildAlertedUser,
    buildNewUser,
    buildRecipient,
    buildRelative,
    buildRelatives,
    buildTimedPauseUser,
    buildUser,
    SLEEP_HOURS,
} from '@/test/factories';
import { pressButton, queryButton } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

describe('the recipients card', () => {
    it.each([
        [1, 'Minji, gets a text at 4:30 PM if you miss it'],
        [2, 'Minji and Junho, get a text at 4:30 PM if you miss it'],
        [3, 'Minji, Junho and Sora, get a text at 4:30 PM if you miss it'],
    ])(
        'names %i relatives and the time of their text',
        async (relativeCount, expectedLabel) => {
            await renderApp({ relatives: buildRelatives(relativeCount) });

            expect(queryButton(expectedLabel)).toBeOnTheScreen();
        },
    );

    it.each([
        ['16:10', 'Minji, gets a text at 4:30 PM unless you confirm'],
        ['16:30', 'Minji, may have been texted at 4:30 PM'],
    ])('at %s reads "%s"', async (time, expectedLabel) => {
        await renderApp();

        await setClockTime(buildInstant(time));

        expect(queryButton(expectedLabel)).toBeOnTheScreen();
    });

    it('names no time before the first check-in', async () => {
        await renderApp({ user: buildNewUser() });

        expect(
            screen.getByText(en.home.willTextIfMissed_one),
        ).toBeOnTheScreen();
    });

    it('says during a pause that nobody is texted', async () => {
        await renderApp({ user: buildTimedPauseUser() });

        expect(screen.getByText(en.home.willNotText)).toBeOnTheScreen();
    });

    it('warns without relatives and leads to the editor', async () => {
        await renderApp({ relatives: [] });

        await pressButton(/No relatives yet – alerts cannot be sent/);

        expect(queryButton(/Pick from contacts/)).toBeOnTheScreen();
    });
});

describe('the open alert card', () => {
    it('says who was sent a text and when', async () => {
        await renderApp({ user: buildAlertedUser() });

        expect(
            queryButton('Minji, was sent a text at 1:30 PM'),
        ).toBeOnTheScreen();
    });

    it.each([
        ['queued', 'Sending'],
        ['failed', 'Not sent'],
    ] as const)('shows a %s text as "%s"', async (status, expectedLabel) => {
        const recipients = [buildRecipient({ status, sentAt: null })];

        await renderApp({ user: buildAlertedUser({ recipients }) });

        expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
        expect(screen.queryByText(/was sent a text/)).toBeNull();
    });

    it('says that nobody was notified without relatives', async () => {
        await renderApp({
            user: buildAlertedUser({ recipients: [] }),
            relatives: [],
        });

        expect(screen.getByText('Nobody was notified')).toBeOnTheScreen();
    });
});

describe('the failed text notice', () => {
    it('names the relative and leads to the list', async () => {
        const lastSms = {
            kind: 'intro',
            status: 'failed',
            createdAt: TEST_START_TIME,
        } as const;
        await renderApp({ relatives: [buildRelative({ lastSms })] });

        await pressButton(/^Couldn’t text Minji/);

        expect(screen.getByRole('tab', { name: 'Relatives' })).toBeSelected();
    });
});

describe('the night deadline notice', () => {
    it.each([
        ['22:00', 8],
        ['06:59', 9],
    ])('offers sleep hours for a deadline at %s', async (time, dayOfMonth) => {
        await renderApp({
            user: buildUser({ deadlineAt: buildInstant(time, dayOfMonth) }),
        });

        await pressButton(new RegExp(en.home.nightTitle));

        expect(queryButton(en.sleepHours.turnOn)).toBeOnTheScreen();
    });

    it.each([
        ['a deadline at 21:59', { deadlineAt: buildInstant('21:59') }],
        ['a deadline at 07:00', { deadlineAt: buildInstant('07:00', 9) }],
        [
            'a user with sleep hours',
            {
                deadlineAt: buildInstant('22:30'),
                sleepHours: { ...SLEEP_HOURS, startTime: '23:30' },
            },
        ],
    ])('is absent for %s', async (_description, overrides) => {
        await renderApp({ user: buildUser(overrides) });

        expect(screen.queryByText(en.home.nightTitle)).toBeNull();
    });
});
