import { en } from '@/src/i18n/en';
import { advanceTime, buildInstant, setClockTime } from '@/test/clock';
import { reopenApp } from '@/test/device';
import {
    buildAlertedUser,
    buildCheckedInUser,
    buildEmergencyUser,
    buildNewUser,
    buildPausedUser,
    buildTimedPauseUser,
    buildUser,
} from '@/test/factories';
import {
    mockResponse,
    setNetworkAvailable,
    skewDeviceClock,
    WIFI_LOGIN_PAGE,
} from '@/test/http-mock';
import { queryButton, queryHeading } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

describe('the status', () => {
    it('asks a new user to start', async () => {
        await renderApp({ user: buildNewUser() });

        expect(queryHeading('Tap Confirm to start')).toBeOnTheScreen();
    });

    it.each([
        ['Not started', buildNewUser()],
        ['OK', buildUser()],
        ['Reminding', buildUser({ status: 'reminding' })],
        [
            'Overdue',
            buildUser({ status: 'overdue', deadlineAt: buildInstant('13:50') }),
        ],
        ['Alerted', buildAlertedUser()],
        ['Help requested', buildEmergencyUser()],
        ['Paused', buildPausedUser()],
    ])(
        'reads %s, with Confirm and Get help available',
        async (expectedLabel, user) => {
            await renderApp({ user });

            expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
            expect(queryButton('Confirm')).toBeEnabled();
            expect(queryButton('Get help')).toBeEnabled();
        },
    );

    it('shows the deadline, the time left and the last check-in', async () => {
        await renderApp();

        expect(queryHeading('Confirm by 4:00 PM')).toBeOnTheScreen();
        expect(screen.getByText('2:00:00')).toBeOnTheScreen();
        expect(
            screen.getByLabelText('Last check-in, 1:00 PM'),
        ).toBeOnTheScreen();
    });

    it('dates a check-in from an earlier day', async () => {
        await renderApp({
            user: buildUser({ lastCheckInAt: buildInstant('21:55', 7) }),
        });

        expect(
            screen.getByLabelText('Last check-in, Jan 7, 9:55 PM'),
        ).toBeOnTheScreen();
    });

    it('turns Overdue without a network', async () => {
        await renderApp();
        setNetworkAvailable(false);

        await setClockTime(buildInstant('16:10'));

        expect(screen.getByText('Overdue')).toBeOnTheScreen();
        expect(screen.getByText('0:10:00')).toBeOnTheScreen();
    });

    it('says during a timed pause that nobody is alerted, and until when', async () => {
        await renderApp({ user: buildTimedPauseUser() });

        expect(queryHeading('Nobody will be alerted')).toBeOnTheScreen();
        expect(screen.getByText(/2:00 PM on Jan 11/)).toBeOnTheScreen();
    });

    it('stays on screen with its age when a poll fails', async () => {
        await renderApp();
        setNetworkAvailable(false);

        await advanceTime(3000);

        expect(queryHeading('Confirm by 4:00 PM')).toBeOnTheScreen();
        expect(screen.getByText(/Last updated 2:00 PM/)).toBeOnTheScreen();
    });

    it('leaves Confirm available when it has never loaded', async () => {
        setNetworkAvailable(false);

        await renderApp();

        expect(queryHeading(en.home.unknownTitle)).toBeOnTheScreen();
        expect(queryButton('Confirm')).toBeEnabled();
    });

    it('stays on screen behind a Wi-Fi login page', async () => {
        await renderApp();
        mockResponse('GET /me', WIFI_LOGIN_PAGE);
        mockResponse('GET /relatives', WIFI_LOGIN_PAGE);

        await reopenApp();

        expect(queryHeading('Confirm by 4:00 PM')).toBeOnTheScreen();
    });
});

describe('the countdown', () => {
    it('ticks each second', async () => {
        await renderApp();

        await advanceTime(1000);

        expect(screen.getByText('1:59:59')).toBeOnTheScreen();
    });

    it.each([3, -3])(
        'ignores a device clock that is %i hours wrong',
        async (skewHours) => {
            skewDeviceClock(hoursToMilliseconds(skewHours));

            await renderApp();

            expect(screen.getByText('2:00:00')).toBeOnTheScreen();
            expect(screen.getByText('OK')).toBeOnTheScreen();
        },
    );

    it('has a spoken label without seconds', async () => {
        await renderApp({ user: buildCheckedInUser() });

        await advanceTime(2000);

        expect(
            screen.getByLabelText('Time left, 2 hours 59 minutes'),
        ).toBeOnTheScreen();
    });

    it('is the only part that re-renders during ticks and an unchanged poll', async () => {
        await renderApp();
        await advanceTime(1000);
        const textElements = screen.getAllByText(/./);
        const previousProps = textElements.map(({ props }) => props);

        await advanceTime(3000);

        // An element gets a new props object each time that it renders.
        const renderedTexts = textElements
            .filter(({ props }, index) => props !== previousProps[index])
            .flatMap(({ children }) => children);
        expect(renderedTexts).toEqual(['Time left', '1:59:56']);
    });
});
