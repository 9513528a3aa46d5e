import { beforeEach, describe, expect, it } from 'vitest';
import { expectInvalidField } from '../support/assertions.js';
import { FIRST_PHONE, getTimestamp, SLEEP_HOURS } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
let user: TestUser;

async function advanceTo(seoulTime: string) {
    server.now = new Date(`${seoulTime}+09:00`);
    await server.advanceTime(0);
}

beforeEach(async () => {
    user = await server.createUser([FIRST_PHONE]);
});

describe('a 7 h cycle from 21:55 with sleep hours from 22:00 to 07:00', () => {
    beforeEach(async () => {
        await user.setPushToken('phone');
        await user.setSleepHours(SLEEP_HOURS);
        await advanceTo('2027-01-08T21:55');
        await user.updateMe({ cycleHours: 7 });
    });

    it.each([
        ['06:59', 'ok', [], []],
        ['07:00', 'reminding', ['reminder_1h'], []],
        ['08:00', 'overdue', ['overdue'], []],
        ['08:29', 'overdue', ['overdue'], []],
        ['08:30', 'alerted', ['alerted'], [FIRST_PHONE]],
    ])(
        'at %s is %s',
        async (time, expectedStatus, expectedPushes, expectedRecipients) => {
            await advanceTo(`2027-01-09T${time}`);

            expect((await user.getMe()).status).toBe(expectedStatus);
            expect(await server.takePushKinds()).toEqual(expectedPushes);
            expect(await server.takeSmsRecipients()).toEqual(
                expectedRecipients,
            );
        },
    );

    it('starts a full cycle when the sleep hours are deleted', async () => {
        await advanceTo('2027-01-09T06:00');

        expect(
            await user.requestBody('delete', '/me/sleep-hours'),
        ).toMatchObject({
            sleepHours: null,
            status: 'ok',
            deadlineAt: new Date('2027-01-09T13:00+09:00').toISOString(),
        });
    });
});

describe('PUT /me/sleep-hours', () => {
    it('does not start the timer', async () => {
        expect(await user.setSleepHours(SLEEP_HOURS)).toMatchObject({
            sleepHours: SLEEP_HOURS,
            status: 'paused',
            lastCheckInAt: null,
        });
    });

    it('counts as a check-in while the timer runs', async () => {
        await user.checkIn();
        await server.advanceTime(20);

        expect((await user.setSleepHours(SLEEP_HOURS)).lastCheckInAt).toBe(
            getTimestamp(20),
        );
    });

    it('starts a full cycle for an overdue user', async () => {
        await user.updateMe({ cycleHours: 1 });
        await server.advanceTime(89);

        expect(await user.setSleepHours(SLEEP_HOURS)).toMatchObject({
            status: 'ok',
            deadlineAt: getTimestamp(149),
        });
    });

    it('is no check-in when the window is unchanged', async () => {
        await user.setSleepHours(SLEEP_HOURS);
        await user.checkIn();
        await server.advanceTime(20);

        expect((await user.setSleepHours(SLEEP_HOURS)).lastCheckInAt).toBe(
            getTimestamp(0),
        );
    });

    it.each([
        ['endTime', '22:00'],
        ['endTime', '22:59'],
        ['endTime', '10:01'],
        ['endTime', '24:00'],
        ['startTime', '10 PM'],
        ['timeZone', 'Asia/Atlantis'],
        ['timeZone', ''],
        ['timeZone', undefined],
    ])('refuses %s: %j', async (field, value) => {
        expectInvalidField(
            await user.request('put', '/me/sleep-hours', {
                ...SLEEP_HOURS,
                [field]: value,
            }),
            field,
        );
    });
});
