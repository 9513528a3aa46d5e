import { describeOnPlatform } from './test-support/describe-on-platform';
import {
    buildResponse,
    emitForegroundNotification,
    emitResponse,
    nativeNotifications,
    resetNativeNotifications,
} from './test-support/fake-native-notifications';
import { executeTask } from './test-support/fake-native-task-manager';
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { createExpoPushGateway } from './expo-push-gateway';

const TASK_NAME = 'notification-event';
const REQUEST_DURATION_MS = 5_000;
const confirmResponse = buildResponse('confirm', 'reminder-1');

// TaskManager warns unless a task is first defined while modules load.
let pushGateway = createExpoPushGateway();

async function flushMicrotasks() {
    await jest.advanceTimersByTimeAsync(0);
}

function simulateRequest() {
    return new Promise<void>((resolve) =>
        setTimeout(resolve, REQUEST_DURATION_MS),
    );
}

async function measureTaskDuration(payload: object) {
    const startedAtMs = Date.now();
    const durationMs = executeTask(TASK_NAME, payload).then(
        () => Date.now() - startedAtMs,
    );
    await jest.runAllTimersAsync();
    return durationMs;
}

beforeEach(() => {
    jest.useFakeTimers();
    resetNativeNotifications();
    pushGateway = createExpoPushGateway();
});

it('registers its task at each launch', () => {
    expect(nativeNotifications.registerTaskAsync.mock.calls).toEqual([
        [TASK_NAME],
    ]);
});

describe('register', () => {
    it('returns the device push token', async () => {
        nativeNotifications.getDevicePushTokenAsync.mockResolvedValue('token');

        expect(await pushGateway.register()).toBe('token');
    });

    it('returns null when the device has no push service', async () => {
        nativeNotifications.getDevicePushTokenAsync.mockRejectedValue(
            new Error('Default FirebaseApp is not initialized'),
        );

        expect(await pushGateway.register()).toBeNull();
    });

    it('returns null when the token request exceeds the timeout', async () => {
        nativeNotifications.getDevicePushTokenAsync.mockReturnValue(
            new Promise((resolve) => setTimeout(resolve, 60_000, 'token')),
        );

        const pushToken = pushGateway.register();
        await jest.runAllTimersAsync();

        expect(await pushToken).toBeNull();
    });
});

describe('onReceive', () => {
    it('reports a notification that arrives in the foreground', () => {
        const listener = jest.fn();
        pushGateway.onReceive(listener);

        emitForegroundNotification('reminder-1');

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('keeps the task of a background push open until the listener finishes', async () => {
        pushGateway.onReceive(simulateRequest);

        const durationMs = await measureTaskDuration({
            notification: null,
            data: { dataString: '{}' },
        });

        expect(durationMs).toBe(REQUEST_DURATION_MS);
    });

    it('stops reporting after unsubscribe', () => {
        const listener = jest.fn();
        const unsubscribe = pushGateway.onReceive(listener);

        unsubscribe();
        emitForegroundNotification('reminder-1');

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('onTap', () => {
    it('reports a tap on the notification body', () => {
        const listener = jest.fn();
        pushGateway.onTap(listener);

        emitResponse(buildResponse(DEFAULT_ACTION_IDENTIFIER, 'reminder-1'));

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe('onAction', () => {
    const listener = jest.fn();

    it('reports Confirm while the app runs', async () => {
        pushGateway.onAction(listener);
        await flushMicrotasks();

        emitResponse(confirmResponse);

        expect(listener.mock.calls).toEqual([
            [{ notificationId: 'reminder-1' }],
        ]);
    });

    it('reports the Confirm that launched the app', async () => {
        emitResponse(confirmResponse);

        pushGateway.onAction(listener);
        await flushMicrotasks();

        expect(listener.mock.calls).toEqual([
            [{ notificationId: 'reminder-1' }],
        ]);
    });

    it('does not replay a reported Confirm after a reload', async () => {
        pushGateway.onAction(jest.fn());
        emitResponse(confirmResponse);

        createExpoPushGateway().onAction(listener);
        await flushMicrotasks();

        expect(listener).not.toHaveBeenCalled();
    });

    it('ignores a tap on the notification body', async () => {
        pushGateway.onAction(listener);

        emitResponse(buildResponse(DEFAULT_ACTION_IDENTIFIER, 'reminder-1'));
        await flushMicrotasks();

        expect(listener).not.toHaveBeenCalled();
    });

    it('ignores a push whose data names the Confirm action', async () => {
        pushGateway.onAction(listener);

        await executeTask(TASK_NAME, {
            notification: null,
            data: { actionIdentifier: 'confirm' },
        });

        expect(listener).not.toHaveBeenCalled();
    });

    it('stops reporting after unsubscribe', async () => {
        const unsubscribe = pushGateway.onAction(listener);

        unsubscribe();
        emitResponse(confirmResponse);
        await flushMicrotasks();

        expect(listener).not.toHaveBeenCalled();
    });
});

describeOnPlatform('android', 'Confirm in the background', () => {
    it('reaches the listener through the task', async () => {
        const listener = jest.fn();
        pushGateway.onAction(listener);

        await executeTask(TASK_NAME, confirmResponse);

        expect(listener.mock.calls).toEqual([
            [{ notificationId: 'reminder-1' }],
        ]);
    });

    it('keeps the task open until the listener finishes', async () => {
        pushGateway.onAction(simulateRequest);

        expect(await measureTaskDuration(confirmResponse)).toBe(
            REQUEST_DURATION_MS,
        );
    });

    it('gives every delivery of one tap the same notification id', async () => {
        const listener = jest.fn();
        emitResponse(confirmResponse);
        pushGateway.onAction(listener);

        await flushMicrotasks();
        await executeTask(TASK_NAME, confirmResponse);

        expect(listener.mock.calls).toEqual([
            [{ notificationId: 'reminder-1' }],
            [{ notificationId: 'reminder-1' }],
        ]);
    });
});
