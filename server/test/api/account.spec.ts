import { describe, expect, it } from 'vitest';
import { expectError, expectInvalidField } from '../support/assertions.js';
import { FIRST_PHONE, getTimestamp, PROFILE } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

describe('GET /me', () => {
    it('returns a new account as paused, with no profile or deadline', async () => {
        const user = await server.signIn();

        expect(await user.getMe()).toEqual({
            uid: expect.any(String),
            name: null,
            phone: null,
            cycleHours: 6,
            status: 'paused',
            lastCheckInAt: null,
            cycleStartedAt: null,
            deadlineAt: null,
            alertAt: null,
            resumeAt: null,
            remindersSent: [],
            sleepHours: null,
            lastAlert: null,
            notifications: [],
            theme: 'system',
            locale: 'en',
            createdAt: getTimestamp(0),
            serverTime: getTimestamp(0),
        });
    });
});

describe('PATCH /me', () => {
    it('normalizes the name and the phone number', async () => {
        const user = await server.signIn();

        const me = await user.updateMe({
            name: ' 김순자 '.normalize('NFD'),
            phone: '+82 010-1234-5678',
        });

        expect(me).toMatchObject({ name: '김순자', phone: '+821012345678' });
    });

    it('changes only the given fields', async () => {
        const user = await server.createUser();
        const previous = await user.getMe();

        const me = await user.updateMe({ theme: 'dark', locale: 'ko' });

        expect(me).toEqual({ ...previous, theme: 'dark', locale: 'ko' });
    });

    it('ignores fields that the server owns', async () => {
        const user = await server.signIn();
        const previous = await user.getMe();

        expect(
            await user.updateMe({ status: 'ok', deadlineAt: getTimestamp(5) }),
        ).toEqual(previous);
    });

    it.each([
        [{ name: PROFILE.name }, 'phone'],
        [{ phone: PROFILE.phone }, 'name'],
    ])('refuses %j as a first profile', async (body, missingField) => {
        const user = await server.signIn();

        expectInvalidField(
            await user.request('patch', '/me', body),
            missingField,
        );
    });

    it.each([
        ['cycleHours', 0],
        ['cycleHours', 8],
        ['cycleHours', 1.5],
        ['cycleHours', '3'],
        ['cycleHours', null],
        ['name', ' '],
        ['name', '가'.repeat(21)],
        ['name', 7],
        ['name', null],
        ['phone', '02-123-4567'],
        ['phone', null],
        ['theme', 'blue'],
        ['locale', 'ja'],
    ])('refuses %s: %j', async (field, value) => {
        const user = await server.createUser();

        expectInvalidField(
            await user.request('patch', '/me', { [field]: value }),
            field,
        );
    });

    it("returns 409 OWN_PHONE for a relative's number", async () => {
        const user = await server.createUser([FIRST_PHONE]);

        const response = await user.request('patch', '/me', {
            phone: FIRST_PHONE,
        });

        expectError(response, 409, 'OWN_PHONE', { field: 'phone' });
    });
});

describe('a cycle change', () => {
    it('restarts the timer', async () => {
        const user = await server.signIn();
        await user.checkIn();
        await server.advanceTime(200);

        const me = await user.updateMe({ cycleHours: 1 });

        expect(me).toMatchObject({
            status: 'ok',
            lastCheckInAt: getTimestamp(200),
            deadlineAt: getTimestamp(260),
        });
    });

    it('is recorded as a check-in, also before the first Confirm', async () => {
        const user = await server.signIn();

        await user.updateMe({ cycleHours: 3 });

        expect(await server.runQuery('select source from check_ins')).toEqual([
            { source: 'settings' },
        ]);
    });

    it('is no check-in when the value is unchanged', async () => {
        const user = await server.signIn();

        const me = await user.updateMe({ cycleHours: 6 });

        expect(me).toMatchObject({ status: 'paused', lastCheckInAt: null });
    });
});
