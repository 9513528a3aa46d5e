import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { blockSmtp, runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    FIRST_PHONE,
    PROFILE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = setUpTestServer();

/** Returns the tables, in any schema, that have a row matching `pattern`. */
async function findTablesMatching(pattern: string) {
    const tables = await server.runQuery(`
        select schemaname || '.' || relname as name
        from pg_stat_user_tables order by relname`);
    const names = [];
    for (const { name } of tables) {
        const rows = await server.runQuery(
            `select from ${name} as record where record::text ~ $1`,
            [pattern],
        );
        if (rows.length > 0) {
            names.push(name);
        }
    }
    return names;
}

describe('DELETE /me', () => {
    it('leaves no row about the user in any table', async () => {
        const otherOwner = await server.signIn();
        await otherOwner.updateMe({ name: 'Worker', phone: '010-9999-0000' });
        const otherGroup = await otherOwner.createGroup();
        const user = await server.createUser([FIRST_PHONE]);
        await user.joinGroup(
            await otherOwner.createInviteCode(otherGroup.id),
            'Grandma',
        );
        await user.createInviteCode((await user.createGroup('Siblings')).id);
        await user.setPushToken('push-token');
        const { uid } = await user.checkIn();
        await server.advanceTime(ALERT_DELAY_MINUTES);
        await server.waitForJobs();
        const pattern = `${uid}|Sunja|Minsu|Grandma|Siblings|1012345678|1020000001|push-token`;
        expect(await findTablesMatching(pattern)).toHaveLength(9);

        await user.requestBody('delete', '/me');

        expect(await findTablesMatching(pattern)).toEqual([]);
    });

    it("ends every device's session", async () => {
        const phone = await server.signIn('sunja');
        const tablet = await server.signIn('sunja');

        await phone.requestBody('delete', '/me');

        expectError(await tablet.request('get', '/me'), 401, 'UNAUTHORIZED');
    });

    it('starts empty at the next sign-in', async () => {
        const user = await server.signIn('sunja');
        await user.updateMe(PROFILE);
        await user.addRelative(FIRST_PHONE);
        await user.requestBody('delete', '/me');

        const newUser = await server.signIn('sunja');

        expect(await newUser.getMe()).toMatchObject({
            name: null,
            status: 'paused',
        });
        expect(await newUser.listRelatives()).toEqual([]);
    });

    it('sends no text that was still queued', async () => {
        const user = await server.createUser([FIRST_PHONE]);

        await runWithQueuePaused(server, 'sms', async () => {
            await user.openEmergency();
            await user.requestBody('delete', '/me');
        });

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('lets a text in flight finish without a row or an error', async () => {
        const user = await server.createUser();
        const { blockedMessages, unblock } = blockSmtp(server);
        await user.addRelative(FIRST_PHONE);
        await waitUntil(() => blockedMessages.length === 1);

        await user.requestBody('delete', '/me');
        unblock();
        await server.waitForJobs();

        expect(await server.runQuery('select from sms_logs')).toEqual([]);
        expect(server.logOutput).not.toContain('Job failed');
    });

    it('removes an owned group from its members', async () => {
        const owner = await server.createUser();
        const member = await server.createUser();
        const group = await owner.createGroup();
        await member.joinGroup(await owner.createInviteCode(group.id));

        await owner.requestBody('delete', '/me');

        expect(await member.requestBody('get', '/groups')).toEqual([]);
    });
});
