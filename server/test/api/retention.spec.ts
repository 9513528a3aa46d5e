import { describe, expect, it } from 'vitest';
import { RetentionService } from '../../src/retention/retention.service.js';
import { DAY_MINUTES, FIRST_PHONE } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function countRowsAfter(minutes: number, table: string) {
    await server.advanceTime(minutes);
    await server.app.get(RetentionService).deleteExpiredRecords();
    return (await server.runQuery(`select from ${table}`)).length;
}

describe('retention', () => {
    it.each([
        ['check_ins', 30, 1],
        ['sms_logs', 30, 2],
        ['alerts', 30, 1],
        ['invites', 37, 1],
    ])('keeps %s for %i days', async (table, dayCount, expectedRowCount) => {
        const user = await server.createUser([FIRST_PHONE]);
        await user.createInviteCode((await user.createGroup()).id);
        await user.openEmergency();
        await user.pauseUntil(null);

        expect(await countRowsAfter(dayCount * DAY_MINUTES, table)).toBe(
            expectedRowCount,
        );
        expect(await countRowsAfter(1, table)).toBe(0);
    });

    it('keeps an open alert', async () => {
        const user = await server.createUser([FIRST_PHONE]);
        await user.openEmergency();

        expect(await countRowsAfter(31 * DAY_MINUTES, 'alerts')).toBe(1);
    });
});
