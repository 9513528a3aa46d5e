import { describe, expect, it } from 'vitest';
import {
    collectStatuses,
    expectError,
    expectInvalidField,
} from '../support/assertions.js';
import {
    buildRelative,
    FIRST_PHONE,
    getTimestamp,
    PROFILE,
    SECOND_PHONE,
    THIRD_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();

function postRelative(user: TestUser, overrides?: object) {
    return user.request('post', '/relatives', buildRelative(overrides));
}

describe('POST /relatives', () => {
    it('returns the relative with a queued intro', async () => {
        const user = await server.createUser();

        expect(await user.addRelative('010-2000-0001')).toEqual({
            id: expect.any(String),
            uid: (await user.getMe()).uid,
            name: 'Minsu',
            relation: 'family',
            phone: '+821020000001',
            introSentAt: null,
            introResendAvailableAt: getTimestamp(24 * 60),
            lastSms: {
                kind: 'intro',
                status: 'queued',
                createdAt: getTimestamp(0),
            },
            createdAt: getTimestamp(0),
        });
    });

    it('returns 409 PROFILE_REQUIRED before the profile is set', async () => {
        expectError(
            await postRelative(await server.signIn()),
            409,
            'PROFILE_REQUIRED',
        );
    });

    it('returns 409 RELATIVE_LIMIT_REACHED for a fourth relative', async () => {
        const user = await server.createUser([
            FIRST_PHONE,
            SECOND_PHONE,
            THIRD_PHONE,
        ]);

        expectError(
            await postRelative(user, { phone: '01020000004' }),
            409,
            'RELATIVE_LIMIT_REACHED',
        );
    });

    it.each([
        '01020000001',
        '010 2000 0001',
        '(010) 2000-0001',
        '+82 10-2000-0001',
        '+82 010-2000-0001',
        '\u202d+82 010-2000-0001\u202c',
    ])('returns 409 DUPLICATE_PHONE for the spelling %j', async (phone) => {
        const user = await server.createUser([FIRST_PHONE]);

        expectError(
            await postRelative(user, { phone }),
            409,
            'DUPLICATE_PHONE',
            { field: 'phone' },
        );
    });

    it("returns 409 OWN_PHONE for the user's own number", async () => {
        const response = await postRelative(await server.createUser(), {
            phone: PROFILE.phone,
        });

        expectError(response, 409, 'OWN_PHONE', { field: 'phone' });
    });

    it('accepts a number that another user has registered', async () => {
        await server.createUser([FIRST_PHONE]);

        expect((await postRelative(await server.createUser())).status).toBe(
            201,
        );
    });

    it.each([
        ['phone', '02-123-4567'],
        ['phone', '070-1234-5678'],
        ['phone', '+1 202 555 0100'],
        ['phone', 1020000001],
        ['phone', undefined],
        ['name', ''],
        ['name', '가'.repeat(21)],
        ['name', 'Min\r\nsu'],
        ['relation', 'pet'],
    ])('refuses %s: %j, and stores nothing', async (field, value) => {
        const user = await server.createUser();

        expectInvalidField(await postRelative(user, { [field]: value }), field);
        expect(await user.listRelatives()).toEqual([]);
    });
});

describe('concurrent requests', () => {
    it('cannot exceed 3 relatives', async () => {
        const user = await server.createUser();

        const requests = [1, 2, 3, 4, 5].map((digit) =>
            postRelative(user, { phone: `0102000000${digit}` }),
        );

        expect(await collectStatuses(requests)).toEqual([
            201, 201, 201, 409, 409,
        ]);
    });

    it('create one relative and one intro for one number', async () => {
        const user = await server.createUser();

        expect(
            await collectStatuses([postRelative(user), postRelative(user)]),
        ).toEqual([201, 409]);
        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });

    it('cannot give the user and a relative one number', async () => {
        const user = await server.createUser();

        const statuses = await collectStatuses([
            postRelative(user),
            user.request('patch', '/me', { phone: FIRST_PHONE }),
        ]);

        expect(statuses).toEqual([expect.toBeOneOf([200, 201]), 409]);
    });
});

describe('GET /relatives', () => {
    it('lists the oldest first, also after an edit', async () => {
        const user = await server.createUser([SECOND_PHONE, FIRST_PHONE]);
        const [oldest] = await user.listRelatives();

        await user.updateRelative(oldest.id, {
            name: 'Yuna',
            relation: 'neighbour',
        });

        expect(await user.listRelatives()).toMatchObject([
            { name: 'Yuna', relation: 'neighbour', phone: '+821020000002' },
            { phone: '+821020000001' },
        ]);
    });
});

describe('PATCH /relatives/:id', () => {
    it.each([
        ['DUPLICATE_PHONE', SECOND_PHONE],
        ['OWN_PHONE', PROFILE.phone],
    ] as const)('returns 409 %s, and changes nothing', async (code, phone) => {
        const user = await server.createUser([FIRST_PHONE, SECOND_PHONE]);
        const relatives = await user.listRelatives();

        const response = await user.request(
            'patch',
            `/relatives/${relatives[0].id}`,
            { name: 'Yuna', phone },
        );

        expectError(response, 409, code, { field: 'phone' });
        expect(await user.listRelatives()).toEqual(relatives);
    });
});

describe('DELETE /relatives/:id', () => {
    it('stops alerts to the relative', async () => {
        const user = await server.createUser([FIRST_PHONE, SECOND_PHONE]);
        const [relative] = await user.listRelatives();

        await user.deleteRelative(relative.id);
        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual([SECOND_PHONE]);
    });
});
