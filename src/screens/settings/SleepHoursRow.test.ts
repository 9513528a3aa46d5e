import { en } from '@/src/i18n/en';
import { buildCheckedInUser, buildUser, SLEEP_HOURS } from '@/test/factories';
import {
    getRequestBodies,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { openTab, pressButton, queryButton } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

async function openSheet(user = buildUser()) {
    await renderApp({ user });
    mockUserResponse(
        'PUT /me/sleep-hours',
        buildCheckedInUser({ sleepHours: SLEEP_HOURS }),
    );
    await openTab('Settings');
    await pressButton(/^Sleep hours/);
}

describe('sleep hours', () => {
    it('come with the warning that nobody is alerted during them', async () => {
        await openSheet();

        expect(screen.getByText(/^Nobody is alerted/)).toBeOnTheScreen();
    });

    it('default to 22:00–07:00 in the time zone of the device', async () => {
        await openSheet();

        await pressButton(en.sleepHours.turnOn);

        expect(getRequestBodies('PUT /me/sleep-hours')).toEqual([SLEEP_HOURS]);
        expect(
            queryButton('Sleep hours, 10:00 PM – 7:00 AM'),
        ).toBeOnTheScreen();
    });

    it('change in 30-minute steps that wrap at midnight', async () => {
        await openSheet(
            buildUser({ sleepHours: { ...SLEEP_HOURS, startTime: '23:30' } }),
        );

        await pressButton('Bedtime 30 minutes later');
        await pressButton('Wake-up 30 minutes earlier');
        await pressButton('Save');

        expect(getRequestBodies('PUT /me/sleep-hours')).toMatchObject([
            { startTime: '00:00', endTime: '06:30' },
        ]);
    });

    it('cannot be saved when they exceed 12 hours', async () => {
        await openSheet(
            buildUser({ sleepHours: { ...SLEEP_HOURS, endTime: '10:00' } }),
        );

        await pressButton('Wake-up 30 minutes later');

        expect(
            screen.getByText(en.sleepHours.invalidDuration),
        ).toBeOnTheScreen();
        expect(queryButton('Save')).toBeDisabled();
    });

    it('can be turned off', async () => {
        await openSheet(buildUser({ sleepHours: SLEEP_HOURS }));
        mockUserResponse('DELETE /me/sleep-hours', buildCheckedInUser());

        await pressButton(en.sleepHours.turnOff);

        expect(queryButton('Sleep hours, Off')).toBeOnTheScreen();
    });

    it('name their time zone when the device has another one', async () => {
        await openSheet(
            buildUser({
                sleepHours: { ...SLEEP_HOURS, timeZone: 'Europe/Paris' },
            }),
        );

        expect(screen.getByText(/Europe\/Paris/)).toBeOnTheScreen();
    });

    it('stay off with an explanation after a failed save', async () => {
        await openSheet();
        setNetworkAvailable(false);

        await pressButton(en.sleepHours.turnOn);

        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
        expect(queryButton('Sleep hours, Off')).toBeOnTheScreen();
    });
});
