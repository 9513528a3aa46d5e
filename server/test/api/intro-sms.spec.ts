import { beforeEach, describe, expect, it } from 'vitest';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import type { RelativeDto } from '../../src/relatives/relative.dto.js';
import { collectStatuses, expectError } from '../support/assertions.js';
import { runWithQueuePaused } from '../support/faults.js';
import {
    DAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
    SECOND_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
let user: TestUser;
let relative: RelativeDto;

function resendIntro({ id }: RelativeDto) {
    return user.request('post', `/relatives/${id}/resend-intro`);
}

beforeEach(async () => {
    user = await server.createUser([FIRST_PHONE]);
    [relative] = await user.listRelatives();
});

describe('the intro', () => {
    it('is logged once for a new relative', async () => {
        expect(
            await server.runQuery(
                'select kind, status, attempts from sms_logs',
            ),
        ).toEqual([{ kind: 'intro', status: 'sent', attempts: 1 }]);
    });

    it('shows as sent in the list', () => {
        expect(relative).toMatchObject({
            introSentAt: getTimestamp(0),
            lastSms: { kind: 'intro', status: 'sent' },
        });
    });

    it.each([
        [
            '20 Hangul syllables',
            '가나다라마바사아자차'.repeat(2),
            '가나다라마바사아자차'.repeat(2),
        ],
        ['decomposed Hangul', '김순자'.normalize('NFD'), '김순자'],
        ['an emoji sequence', '순자👩\u200d👧', '순자👩\u200d👧'],
        ['markup characters', "<b>$& {number}'--", "<b>$& {number}'--"],
    ])('carries a name of %s whole', async (_title, name, expectedName) => {
        await user.updateMe({ name, locale: 'ko' });

        await user.addRelative(SECOND_PHONE);

        const [{ text }] = await server.takeSentSms();
        expect(text).toContain(
            `[안부 확인] ${expectedName}(010-****-5678)님이`,
        );
    });

    it('is cancelled when its relative is deleted', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await user.deleteRelative(
                (await user.addRelative(SECOND_PHONE)).id,
            );
        });

        expect(await server.takeSentSms()).toEqual([]);
        expect(
            await server.runQuery(
                'select status from sms_logs where relative_id is null',
            ),
        ).toEqual([{ status: 'cancelled' }]);
    });
});

describe('editing a relative', () => {
    it('sends nothing while the number stays the same', async () => {
        await user.updateRelative(relative.id, {
            name: 'Yuna',
            relation: 'friend',
            phone: '+82 10 2000 0001',
        });

        expect(await server.takeSentSms()).toEqual([]);
    });

    it('shows the state of the new number only', async () => {
        expect(
            await user.updateRelative(relative.id, { phone: SECOND_PHONE }),
        ).toMatchObject({ introSentAt: null, lastSms: { status: 'queued' } });
    });

    it("sends the new number an intro, and cancels the old number's", async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await user.updateRelative(relative.id, { phone: '010-9999-9999' });
            await user.updateRelative(relative.id, { phone: SECOND_PHONE });
        });

        expect(await server.takeSmsRecipients()).toEqual([SECOND_PHONE]);
    });
});

describe('POST /relatives/:id/resend-intro', () => {
    it('is refused for 24 hours, with the time to retry', async () => {
        server.moveClock(DAY_MINUTES - 1);

        expectError(await resendIntro(relative), 429, 'INTRO_RESEND_TOO_SOON', {
            retryAt: getTimestamp(DAY_MINUTES),
        });
    });

    it('sends one intro for concurrent requests after 24 hours', async () => {
        server.moveClock(DAY_MINUTES);

        expect(
            await collectStatuses([
                resendIntro(relative),
                resendIntro(relative),
            ]),
        ).toEqual([201, 429]);
        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });

    it('is allowed at once after a failed intro', async () => {
        const rejectedRelative = await user.addRelative(REJECTED_NUMBER);
        await server.waitForJobs();

        expect((await resendIntro(rejectedRelative)).body.lastSms.status).toBe(
            'queued',
        );
    });
});

describe('after 10 intros in 24 hours, deleted relatives included', () => {
    beforeEach(async () => {
        server.moveClock(60);
        for (let introCount = 1; introCount < 10; introCount++) {
            await user.deleteRelative(
                (await user.addRelative(SECOND_PHONE)).id,
            );
        }
        await server.takeSentSms();
        relative = await user.addRelative(SECOND_PHONE);
    });

    it('saves a relative without an intro', async () => {
        expect(relative).toMatchObject({
            lastSms: null,
            introResendAvailableAt: getTimestamp(DAY_MINUTES),
        });
        expect(await server.takeSentSms()).toEqual([]);
    });

    it('refuses a resend, with the time to retry', async () => {
        expectError(await resendIntro(relative), 429, 'INTRO_LIMIT_REACHED', {
            retryAt: getTimestamp(DAY_MINUTES),
        });
    });

    it('allows a resend once the oldest intro is 24 hours old', async () => {
        server.moveClock(DAY_MINUTES - 60);

        expect((await resendIntro(relative)).status).toBe(201);
    });

    it('still sends alerts', async () => {
        await user.openEmergency();

        expect(await server.takeSmsRecipients()).toEqual([
            FIRST_PHONE,
            SECOND_PHONE,
        ]);
    });
});
