import { advanceTime, buildInstant, setClockTime } from '@/test/clock';
import { getPendingNotificationIds, reopenApp, services } from '@/test/device';
import {
    buildCheckedInUser,
    CURRENT_NOTIFICATION_IDS,
    NEXT_NOTIFICATION_IDS,
} from '@/test/factories';
import {
    getRequests,
    mockUserResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

function spyOnReplaceSchedule() {
    return jest.spyOn(services.notificationScheduler, 'replaceSchedule');
}

beforeEach(() => renderApp());

describe('the open app', () => {
    it('schedules the notifications at launch', () => {
        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('reschedules after Confirm', async () => {
        mockUserResponse('POST /checkins', buildCheckedInUser());

        await pressButton('Confirm');

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('keeps the reminders while a tap is queued', async () => {
        setNetworkAvailable(false);

        await pressButton('Confirm');

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('reschedules after a changed poll', async () => {
        mockUserResponse('GET /me', buildCheckedInUser());

        await advanceTime(3000);

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });

    it('reschedules nothing after unchanged polls', async () => {
        const replaceSchedule = spyOnReplaceSchedule();

        await advanceTime(10_000);

        expect(getRequests('GET /me')).toHaveLength(4);
        expect(replaceSchedule).not.toHaveBeenCalled();
    });

    it('retries a failed reschedule after the next poll', async () => {
        const replaceSchedule = spyOnReplaceSchedule().mockRejectedValue(
            new Error('scheduler failed'),
        );
        mockUserResponse('GET /me', buildCheckedInUser());
        await advanceTime(3000);
        replaceSchedule.mockRestore();

        await advanceTime(3000);

        expect(getPendingNotificationIds()).toEqual(NEXT_NOTIFICATION_IDS);
    });
});

describe('a return to the foreground', () => {
    it('restores notifications that the operating system dropped', async () => {
        services.notificationScheduler.pendingNotifications = [];

        await reopenApp();

        expect(getPendingNotificationIds()).toEqual(CURRENT_NOTIFICATION_IDS);
    });

    it('dismisses presented notifications while nothing is due', async () => {
        services.notificationScheduler.presentedIds = ['overdue_12:00'];

        await reopenApp();

        expect(services.notificationScheduler.presentedIds).toEqual([]);
    });

    it('keeps a reminder that fired after the user was cached', async () => {
        setNetworkAvailable(false);
        await setClockTime(buildInstant('15:30'));
        services.notificationScheduler.presentedIds = ['reminder_1h_15:00'];

        await reopenApp();

        expect(services.notificationScheduler.presentedIds).toEqual([
            'reminder_1h_15:00',
        ]);
    });

    it('does not repeat a past reminder from the cached schedule', async () => {
        setNetworkAvailable(false);
        await setClockTime(buildInstant('15:30'));

        await reopenApp();

        expect(getPendingNotificationIds()).toEqual([
            'overdue_16:00',
            'alerted_16:30',
        ]);
    });
});
