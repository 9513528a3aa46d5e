import { beforeEach, describe, expect, it } from 'vitest';
import type { GroupDetailDto } from '../../src/groups/group.dto.js';
import {
    collectStatuses,
    expectError,
    expectInvalidField,
} from '../support/assertions.js';
import { DAY_MINUTES, getTimestamp } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
let owner: TestUser;
let group: GroupDetailDto;

async function addMember(displayName = 'Grandma') {
    const member = await server.createUser();
    const { id } = await member.joinGroup(
        await owner.createInviteCode(group.id),
        displayName,
    );
    return { member, membershipId: id };
}

beforeEach(async () => {
    owner = await server.createUser();
    group = await owner.createGroup(' Mapo care ');
});

describe('POST /groups', () => {
    it('returns an empty group that the user owns', () => {
        expect(group).toEqual({
            id: expect.any(String),
            name: 'Mapo care',
            role: 'owner',
            ownerName: 'Sunja',
            memberCount: 0,
            membership: { id: expect.any(String), displayName: 'Sunja' },
            statusCounts: {
                ok: 0,
                overdue: 0,
                alerted: 0,
                paused: 0,
                notStarted: 0,
            },
            members: [],
        });
    });

    it('returns 409 PROFILE_REQUIRED before the profile is set', async () => {
        const user = await server.signIn();

        expectError(
            await user.request('post', '/groups', { name: 'Family' }),
            409,
            'PROFILE_REQUIRED',
        );
    });

    it.each(['', '가'.repeat(21)])('refuses the name %j', async (name) => {
        expectInvalidField(
            await owner.request('post', '/groups', { name }),
            'name',
        );
    });

    it('returns 409 GROUP_LIMIT_REACHED for a 21st group', async () => {
        await Promise.all(
            Array.from({ length: 19 }, () => owner.createGroup()),
        );

        expectError(
            await owner.request('post', '/groups', { name: 'Family' }),
            409,
            'GROUP_LIMIT_REACHED',
        );
    });

    it('cannot exceed 20 owned groups under concurrent requests', async () => {
        const requests = Array.from({ length: 21 }, () =>
            owner.request('post', '/groups', { name: 'Family' }),
        );

        expect(await collectStatuses(requests)).toEqual([
            ...Array(19).fill(201),
            409,
            409,
        ]);
    });
});

describe('an owner with a member in each status', () => {
    beforeEach(async () => {
        const cycleHoursByName = {
            Ok: 5,
            Reminding: 3,
            Overdue: 2,
            Alerted: 1,
        };
        for (const [displayName, cycleHours] of Object.entries(
            cycleHoursByName,
        )) {
            await (
                await addMember(displayName)
            ).member.updateMe({ cycleHours });
        }
        await (
            await addMember('Paused')
        ).member.pauseUntil(getTimestamp(3 * DAY_MINUTES));
        await addMember('New');
        await server.advanceTime(120);
    });

    it('sees only name, status and last check-in, most urgent first', async () => {
        const id = expect.any(String);
        const lastCheckInAt = getTimestamp(0);

        expect((await owner.getGroup(group.id)).members).toEqual([
            { id, displayName: 'Alerted', status: 'alerted', lastCheckInAt },
            { id, displayName: 'Overdue', status: 'overdue', lastCheckInAt },
            { id, displayName: 'New', status: 'paused', lastCheckInAt: null },
            { id, displayName: 'Paused', status: 'paused', lastCheckInAt },
            { id, displayName: 'Ok', status: 'ok', lastCheckInAt },
            { id, displayName: 'Reminding', status: 'ok', lastCheckInAt },
        ]);
    });

    it('sees the status counts in the list', async () => {
        expect(await owner.requestBody('get', '/groups')).toEqual([
            {
                ...group,
                members: undefined,
                memberCount: 6,
                statusCounts: {
                    ok: 2,
                    overdue: 1,
                    alerted: 1,
                    paused: 1,
                    notStarted: 1,
                },
            },
        ]);
    });
});

describe('an owner', () => {
    it('renames the group', async () => {
        expect(
            await owner.requestBody('patch', `/groups/${group.id}`, {
                name: 'Family',
            }),
        ).toEqual({ ...group, name: 'Family' });
    });

    it('is shown to members under a changed profile name', async () => {
        const { member } = await addMember();

        await owner.updateMe({ name: 'Jiwoo' });

        expect((await member.getGroup(group.id)).ownerName).toBe('Jiwoo');
    });

    it('deletes the group for its members too', async () => {
        const { member } = await addMember();

        await owner.requestBody('delete', `/groups/${group.id}`);

        expect(await member.requestBody('get', '/groups')).toEqual([]);
    });

    it('removes a member', async () => {
        const { member, membershipId } = await addMember();

        await owner.requestBody('delete', `/memberships/${membershipId}`);

        expectError(
            await member.request('get', `/groups/${group.id}`),
            404,
            'NOT_FOUND',
        );
    });

    it("cannot change a member's display name", async () => {
        const { membershipId } = await addMember();

        expectError(
            await owner.request('patch', `/memberships/${membershipId}`, {
                displayName: 'Other',
            }),
            404,
            'NOT_FOUND',
        );
    });

    it('cannot leave', async () => {
        expectError(
            await owner.request(
                'delete',
                `/memberships/${group.membership.id}`,
            ),
            409,
            'OWNER_CANNOT_LEAVE',
        );
    });
});

describe('a member', () => {
    let member: TestUser;
    let membershipId: string;

    beforeEach(async () => {
        ({ member, membershipId } = await addMember());
    });

    it("sees nobody's status", async () => {
        await addMember('Neighbour');
        const expectedGroup = {
            id: group.id,
            name: 'Mapo care',
            role: 'member',
            ownerName: 'Sunja',
            memberCount: 2,
            membership: { id: membershipId, displayName: 'Grandma' },
            statusCounts: null,
        };

        expect(await member.getGroup(group.id)).toEqual(expectedGroup);
        expect(await member.requestBody('get', '/groups')).toEqual([
            expectedGroup,
        ]);
    });

    it('changes the display name that the owner sees', async () => {
        await member.requestBody('patch', `/memberships/${membershipId}`, {
            displayName: '순자 할머니',
        });

        expect((await owner.getGroup(group.id)).members).toMatchObject([
            { displayName: '순자 할머니' },
        ]);
    });

    it('keeps the display name when the profile name changes', async () => {
        await member.updateMe({ name: 'Jiwoo' });

        expect((await owner.getGroup(group.id)).members).toMatchObject([
            { displayName: 'Grandma' },
        ]);
    });

    it('leaves the group', async () => {
        await member.requestBody('delete', `/memberships/${membershipId}`);

        expect((await owner.getGroup(group.id)).members).toEqual([]);
    });

    it.each(['patch', 'delete'] as const)(
        'cannot %s the group',
        async (method) => {
            expectError(
                await member.request(method, `/groups/${group.id}`, {
                    name: 'Mine',
                }),
                404,
                'NOT_FOUND',
            );
        },
    );

    it('cannot create an invite', async () => {
        expectError(
            await member.request('post', '/invites', { groupId: group.id }),
            404,
            'NOT_FOUND',
        );
    });

    it('cannot remove another member', async () => {
        const neighbour = await addMember('Neighbour');

        expectError(
            await member.request(
                'delete',
                `/memberships/${neighbour.membershipId}`,
            ),
            404,
            'NOT_FOUND',
        );
    });
});
