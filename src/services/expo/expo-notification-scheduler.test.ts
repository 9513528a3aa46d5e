import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    emitForegroundNotification,
    nativeNotifications,
    pendingRequests,
    presentedRequests,
    resetNativeNotifications,
} from './test-support/fake-native-notifications';
import type { LocalNotification } from '@/src/services/notification-scheduler';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';

const NOW_MS = Date.parse('2027-01-08T03:40:00Z');
const HOUR_MS = 3_600_000;
const scheduler = createExpoNotificationScheduler();

function buildNotification(
    id: string,
    overrides: Partial<LocalNotification> = {},
): LocalNotification {
    return {
        id,
        title: 'Are you doing well?',
        body: 'Please tap Confirm.',
        channelId: 'reminders',
        hasConfirmAction: true,
        triggerAtMs: NOW_MS + HOUR_MS,
        ...overrides,
    };
}

function scheduleNotification(
    id: string,
    overrides?: Partial<LocalNotification>,
) {
    return scheduler.schedule(buildNotification(id, overrides));
}

function replaceSchedule(ids: string[]) {
    return scheduler.replaceSchedule(ids.map((id) => buildNotification(id)));
}

beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS });
    resetNativeNotifications();
});

describe('schedule', () => {
    it.each(['reminders', 'alerts'] as const)(
        'schedules %s as audible, time-sensitive alarms',
        async (channelId) => {
            await scheduleNotification('urgent', { channelId });

            expect(pendingRequests.get('urgent')).toEqual({
                identifier: 'urgent',
                content: {
                    title: 'Are you doing well?',
                    body: 'Please tap Confirm.',
                    sound: true,
                    interruptionLevel: 'timeSensitive',
                    categoryIdentifier: 'check_in',
                },
                trigger: {
                    type: 'date',
                    timestamp: NOW_MS + HOUR_MS,
                    channelId,
                    delivery: 'alarmClock',
                },
            });
        },
    );

    it('schedules early reminders as silent and passive', async () => {
        await scheduleNotification('early', { channelId: 'early_reminders' });

        expect(pendingRequests.get('early')).toMatchObject({
            content: { sound: false, interruptionLevel: 'passive' },
            trigger: { channelId: 'early_reminders', delivery: 'bestEffort' },
        });
    });

    it('omits the category when hasConfirmAction is false', async () => {
        await scheduleNotification('notice', { hasConfirmAction: false });

        expect(pendingRequests.get('notice')?.content).not.toHaveProperty(
            'categoryIdentifier',
        );
    });

    it.each([-HOUR_MS, 0, 900])(
        'presents at once when the trigger is %d ms from now',
        async (delayMs) => {
            await scheduleNotification('due', {
                triggerAtMs: NOW_MS + delayMs,
            });

            expect([...presentedRequests.keys()]).toEqual(['due']);
        },
    );

    it('cancels the pending notification that an immediate one replaces', async () => {
        await scheduleNotification('notice');

        await scheduleNotification('notice', { triggerAtMs: NOW_MS });

        expect(pendingRequests.size).toBe(0);
    });
});

describeOnPlatform('android', 'schedule', () => {
    it('keeps the channel of an immediate notification', async () => {
        await scheduleNotification('due', { triggerAtMs: NOW_MS });

        expect(presentedRequests.get('due')?.trigger).toEqual({
            type: 'channel',
            channelId: 'reminders',
        });
    });
});

describe('replaceSchedule', () => {
    it('leaves exactly the given notifications pending', async () => {
        await replaceSchedule(['outdated', 'retained']);

        await replaceSchedule(['retained', 'added']);

        expect([...pendingRequests.keys()]).toEqual(['retained', 'added']);
    });

    it('cancels everything for an empty list', async () => {
        await replaceSchedule(['outdated']);

        await replaceSchedule([]);

        expect(pendingRequests.size).toBe(0);
    });

    // Android still lists a request whose alarm a force stop has erased.
    it('sets the alarm again for a notification that is listed as pending', async () => {
        await replaceSchedule(['retained']);

        await replaceSchedule(['retained']);

        expect(
            nativeNotifications.scheduleNotificationAsync,
        ).toHaveBeenCalledTimes(2);
    });

    it('keeps the previous schedule when scheduling fails', async () => {
        await replaceSchedule(['previous']);
        nativeNotifications.scheduleNotificationAsync.mockRejectedValueOnce(
            new Error('Failed to schedule'),
        );

        await expect(replaceSchedule(['next'])).rejects.toThrow(
            'Failed to schedule',
        );

        expect([...pendingRequests.keys()]).toEqual(['previous']);
    });

    it('keeps the later of two concurrent schedules', async () => {
        await Promise.all([
            replaceSchedule(['earlier']),
            replaceSchedule(['later']),
        ]);

        expect([...pendingRequests.keys()]).toEqual(['later']);
    });
});

describe('remove', () => {
    it('cancels a pending notification', async () => {
        await replaceSchedule(['removed', 'retained']);

        await scheduler.remove('removed');

        expect([...pendingRequests.keys()]).toEqual(['retained']);
    });

    it('dismisses a presented notification', async () => {
        await scheduleNotification('removed', { triggerAtMs: NOW_MS });
        await scheduleNotification('retained', { triggerAtMs: NOW_MS });

        await scheduler.remove('removed');

        expect([...presentedRequests.keys()]).toEqual(['retained']);
    });
});

describe('dismissAll', () => {
    it('removes presented notifications only', async () => {
        await scheduleNotification('presented', { triggerAtMs: NOW_MS });
        await scheduleNotification('pending');

        await scheduler.dismissAll();

        expect(presentedRequests.size).toBe(0);
        expect([...pendingRequests.keys()]).toEqual(['pending']);
    });
});

// The app relies on the default handler of expo-notifications for this.
it('shows a notification that fires in the foreground', async () => {
    emitForegroundNotification('reminder');
    await jest.runAllTimersAsync();

    expect(nativeNotifications.handleNotificationAsync).toHaveBeenCalledWith(
        'reminder',
        expect.objectContaining({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
        }),
    );
});
