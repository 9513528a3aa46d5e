import { beforeEach, describe, expect, it } from 'vitest';
import { collectStatuses, expectError } from '../support/assertions.js';
import { DAY_MINUTES, getTimestamp } from '../support/fixtures.js';
import { seedMemberships, seedUsers } from '../support/seed.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
let owner: TestUser;
let invitee: TestUser;
let groupId: string;
let code: string;

function getInvite(user: TestUser, inviteCode: string) {
    return user.request('get', `/invites/${encodeURIComponent(inviteCode)}`);
}

function postMembership(user: TestUser, inviteCode: string) {
    return user.request('post', '/memberships', {
        code: inviteCode,
        displayName: 'Grandma',
    });
}

async function seedMembers(userCount: number) {
    const members = await seedUsers(server.databaseUrl, {
        userCount,
        checkedInAt: server.now,
    });
    await seedMemberships(server.databaseUrl, groupId, members);
}

beforeEach(async () => {
    owner = await server.createUser();
    invitee = await server.createUser();
    groupId = (await owner.createGroup()).id;
    code = await owner.createInviteCode(groupId);
});

describe('POST /invites', () => {
    it('returns 8 unambiguous characters that are valid for 7 days', async () => {
        expect(
            await owner.requestBody('post', '/invites', { groupId }),
        ).toEqual({
            code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
            expiresAt: getTimestamp(7 * DAY_MINUTES),
        });
    });
});

describe('GET /invites/:code', () => {
    it('returns the inviter, the group name and the member count', async () => {
        await seedMembers(2);

        expect((await getInvite(invitee, code)).body).toEqual({
            groupName: 'Mapo care',
            inviterName: 'Sunja',
            memberCount: 2,
        });
    });
});

describe.each([
    ['GET /invites/:code', getInvite],
    ['POST /memberships', postMembership],
])('the code in %s', (_route, submitCode) => {
    it('is accepted in lowercase, with spaces and hyphens', async () => {
        const typedCode =
            ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();

        expect((await submitCode(invitee, typedCode)).ok).toBe(true);
    });

    it.each(['00000000', 'ABC', '초대코드', 'AAAA\0AAA'])(
        'gives 404 INVITE_NOT_FOUND for %j',
        async (unknownCode) => {
            expectError(
                await submitCode(invitee, unknownCode),
                404,
                'INVITE_NOT_FOUND',
            );
        },
    );

    it('gives 410 INVITE_EXPIRED after 7 days', async () => {
        server.moveClock(7 * DAY_MINUTES);

        expectError(await submitCode(invitee, code), 410, 'INVITE_EXPIRED');
    });

    it('gives 410 INVITE_USED after someone else has joined', async () => {
        await (await server.createUser()).joinGroup(code);

        expectError(await submitCode(invitee, code), 410, 'INVITE_USED');
    });

    it('gives 409 ALREADY_MEMBER to a member', async () => {
        await invitee.joinGroup(code);

        expectError(await submitCode(invitee, code), 409, 'ALREADY_MEMBER');
    });

    it('gives 409 ALREADY_MEMBER to the owner, and stays usable', async () => {
        expectError(await submitCode(owner, code), 409, 'ALREADY_MEMBER');
        expect((await postMembership(invitee, code)).status).toBe(201);
    });

    it('gives 409 GROUP_FULL at 500 members', async () => {
        await seedMembers(500);

        expectError(await submitCode(invitee, code), 409, 'GROUP_FULL');
    });
});

describe('POST /memberships', () => {
    it('returns the membership', async () => {
        expect(await invitee.joinGroup(code, 'Grandma')).toEqual({
            id: expect.any(String),
            groupId,
            displayName: 'Grandma',
            role: 'member',
            joinedAt: getTimestamp(0),
        });
    });

    it('returns 409 PROFILE_REQUIRED before the profile is set', async () => {
        expectError(
            await postMembership(await server.signIn(), code),
            409,
            'PROFILE_REQUIRED',
        );
    });

    it('admits one of several concurrent users with one code', async () => {
        const users = [
            invitee,
            await server.createUser(),
            await server.createUser(),
        ];

        expect(
            await collectStatuses(
                users.map((user) => postMembership(user, code)),
            ),
        ).toEqual([201, 410, 410]);
    });

    it('admits one of two concurrent users as the 500th member', async () => {
        await seedMembers(499);
        const otherRequest = postMembership(
            await server.createUser(),
            await owner.createInviteCode(groupId),
        );

        expect(
            await collectStatuses([
                postMembership(invitee, code),
                otherRequest,
            ]),
        ).toEqual([201, 409]);
    });
});
