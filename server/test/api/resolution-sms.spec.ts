import { beforeEach, describe, expect, it } from 'vitest';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import { collectStatuses, expectError } from '../support/assertions.js';
import { runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    SECOND_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';

const server = setUpTestServer();
let user: TestUser;
let alertId: string | undefined;

function postResolutionSms() {
    return user.request('post', `/alerts/${alertId}/resolution-sms`);
}

async function expectRefusal() {
    expectError(await postResolutionSms(), 409, 'RESOLUTION_SMS_UNAVAILABLE');
    expect((await user.getMe()).lastAlert?.canSendResolutionSms).toBe(false);
}

beforeEach(async () => {
    user = await server.createUser([FIRST_PHONE, REJECTED_NUMBER]);
    await user.checkIn();
    await server.advanceTime(ALERT_DELAY_MINUTES);
    await server.takeSentSms();
    alertId = (await user.getMe()).lastAlert?.id;
});

describe('the resolution text of an open alert', () => {
    it('is refused', async () => {
        await expectRefusal();
    });
});

describe('the resolution text of a resolved alert', () => {
    beforeEach(async () => {
        await user.pauseUntil(null);
    });

    it('reaches only the relatives whose alert was sent', async () => {
        server.moveClock(DAY_MINUTES - 1);

        await postResolutionSms();

        expect(await server.takeSentSms()).toEqual([
            {
                phone: FIRST_PHONE,
                text: '[Safety check] Sunja (010-****-5678) confirmed they are OK at Jan 8, 18:30.',
            },
        ]);
    });

    it('shows its status in GET /me', async () => {
        await postResolutionSms();
        await server.waitForJobs();

        expect((await user.getMe()).lastAlert).toMatchObject({
            canSendResolutionSms: false,
            recipients: [
                { status: 'sent', resolutionStatus: 'sent' },
                { status: 'failed', resolutionStatus: null },
            ],
        });
    });

    it('is sent once for concurrent requests', async () => {
        expect(
            await collectStatuses([postResolutionSms(), postResolutionSms()]),
        ).toEqual([201, 409]);
        expect(await server.takeSmsRecipients()).toEqual([FIRST_PHONE]);
    });

    it('is refused after 24 hours', async () => {
        server.moveClock(DAY_MINUTES);

        await expectRefusal();
    });

    it('is refused once another alert has opened', async () => {
        await user.openEmergency();

        await expectRefusal();
    });

    it('is refused when the texted number has been replaced', async () => {
        const [relative] = await user.listRelatives();
        await user.updateRelative(relative.id, { phone: SECOND_PHONE });

        await expectRefusal();
    });

    it('is cancelled when another alert opens', async () => {
        await runWithQueuePaused(server, 'sms', async () => {
            await postResolutionSms().expect(201);
            await user.openEmergency();
        });

        expect(await server.takeSentSms()).toEqual([
            {
                phone: FIRST_PHONE,
                text: expect.stringContaining('asked for help'),
            },
        ]);
    });
});
