import { beforeEach, describe, expect, it } from 'vitest';
import { runWithQueuePaused } from '../support/faults.js';
import {
    ALERT_DELAY_MINUTES,
    FIRST_PHONE,
    getTimestamp,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/test-user.js';
import { waitUntil } from '../support/wait-until.js';

const server = setUpTestServer({ PUSH_GATEWAY_TOKEN: 'gateway-secret' });
let user: TestUser;

beforeEach(async () => {
    user = await server.createUser();
    await user.setPushToken('phone');
    await user.checkIn();
});

describe('the status', () => {
    it.each([
        [299, 'ok'],
        [300, 'reminding'],
        [359, 'reminding'],
        [360, 'overdue'],
        [389, 'overdue'],
        [390, 'alerted'],
    ])('%i minutes into a 6 h cycle is %s', async (minutes, expected) => {
        await server.advanceTime(minutes);

        expect((await user.getMe()).status).toBe(expected);
    });
});

describe('remindersSent', () => {
    it.each([
        [1, ['1h']],
        [2, ['1h']],
        [7, ['6h', '1h']],
    ])('at the end of a %i h cycle is %j', async (cycleHours, expected) => {
        await user.updateMe({ cycleHours });

        for (let minutes = 0; minutes < cycleHours * 60; minutes += 15) {
            await server.advanceTime(15);
        }

        expect((await user.getMe()).remindersSent).toEqual(expected);
    });

    it('is cleared by a check-in', async () => {
        await server.advanceTime(300);

        expect((await user.checkIn()).remindersSent).toEqual([]);
    });
});

describe('notifications in GET /me', () => {
    it('drops those that are due and keeps the ids of the rest', async () => {
        const { notifications } = await user.getMe();

        await server.advanceTime(300);

        expect((await user.getMe()).notifications).toEqual(
            notifications.slice(1),
        );
    });

    it('has new ids in each cycle, also for equal times', async () => {
        const firstCycle = await user.getMe();
        await server.advanceTime(360);

        const secondCycle = await user.checkIn();

        const ids = [firstCycle, secondCycle].flatMap((me) =>
            me.notifications.map(({ id }) => id),
        );
        expect(new Set(ids).size).toBe(22);
    });

    it('lists alerted once the first relative is added', async () => {
        await user.addRelative(FIRST_PHONE);

        expect((await user.getMe()).notifications[2]).toMatchObject({
            kind: 'alerted',
            scheduledAt: getTimestamp(390),
        });
    });

    it('lists no_relatives once the last relative is deleted', async () => {
        await user.deleteRelative((await user.addRelative(FIRST_PHONE)).id);

        expect((await user.getMe()).notifications[2].kind).toBe('no_relatives');
    });
});

describe('pushes', () => {
    it('sends each stage once, with its id from GET /me', async () => {
        await user.addRelative(FIRST_PHONE);
        const { notifications } = await user.updateMe({ cycleHours: 2 });

        for (let minutes = 0; minutes < 180; minutes += 15) {
            await server.advanceTime(15);
            await server.waitForJobs();
        }

        expect(server.pushGateway.pushes).toMatchObject([
            { kind: 'reminder_1h', notificationId: notifications[0].id },
            { kind: 'overdue', notificationId: notifications[1].id },
            { kind: 'alerted', notificationId: notifications[2].id },
        ]);
    });

    it("sends the notification's content in the user's language", async () => {
        await user.updateMe({ locale: 'ko' });

        await server.advanceTime(300);
        await server.waitForJobs();

        expect(server.pushGateway.pushes).toEqual([
            {
                pushToken: 'phone',
                platform: 'ios',
                notificationId: expect.stringMatching(/^\w{1,64}$/),
                kind: 'reminder_1h',
                locale: 'ko',
                title: '잘 지내고 계신가요?',
                body: '오후 12:00 이후로 누르지 않으셨다면, 오후 6:00까지 ‘잘 있어요’를 눌러 주세요.',
                channelId: 'reminders',
                categoryId: 'check_in',
                actionId: 'confirm',
            },
        ]);
    });

    it('authenticates with PUSH_GATEWAY_TOKEN', async () => {
        await server.advanceTime(300);
        await server.waitForJobs();

        expect(server.pushGateway.requests[0].headers.authorization).toBe(
            'Bearer gateway-secret',
        );
    });

    it('reaches every device that has a push token', async () => {
        const [{ subject }] = await server.runQuery(
            'select subject from users',
        );
        await (await server.signIn(subject)).setPushToken('tablet');
        await server.signIn(subject);

        await server.advanceTime(300);
        await server.waitForJobs();

        const pushTokens = server.pushGateway.pushes.map(
            (push) => push.pushToken,
        );
        expect(pushTokens.toSorted()).toEqual(['phone', 'tablet']);
    });

    it('says that nobody was notified when there are no relatives', async () => {
        await server.advanceTime(ALERT_DELAY_MINUTES);

        expect(await server.takePushKinds()).toEqual(['no_relatives']);
    });

    it('drops a queued push after a check-in', async () => {
        await runWithQueuePaused(server, 'push', async () => {
            await server.advanceTime(300);
            await user.checkIn();
        });

        expect(await server.takePushKinds()).toEqual([]);
    });

    it('retries after a gateway error', async () => {
        server.pushGateway.isAvailable = false;
        await server.advanceTime(300);
        await waitUntil(() => server.pushGateway.requests.length > 0);

        server.pushGateway.isAvailable = true;

        expect(await server.takePushKinds()).toEqual(['reminder_1h']);
    });
});
