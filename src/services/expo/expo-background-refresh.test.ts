import { nativeBackgroundTask } from './test-support/fake-native-background-task';
import { executeTask } from './test-support/fake-native-task-manager';
import { BackgroundTaskResult } from 'expo-background-task';
import { createExpoBackgroundRefresh } from './expo-background-refresh';

const TASK_NAME = 'background-refresh';
const backgroundRefresh = createExpoBackgroundRefresh();
const task = jest.fn();

// TaskManager warns unless a task is first defined while modules load.
void backgroundRefresh.register(task);

it('registers a task with a 15-minute interval', async () => {
    await backgroundRefresh.register(task);

    expect(nativeBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
        TASK_NAME,
        { minimumInterval: 15 },
    );
});

it('runs a task that the system starts before registration resolves', async () => {
    const launchTask = jest.fn();

    void backgroundRefresh.register(launchTask);
    await executeTask(TASK_NAME);

    expect(launchTask).toHaveBeenCalledTimes(1);
});

it('reports success when the task resolves', async () => {
    await backgroundRefresh.register(() => Promise.resolve());

    expect(await executeTask(TASK_NAME)).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
    await backgroundRefresh.register(() =>
        Promise.reject(new Error('Network Error')),
    );

    expect(await executeTask(TASK_NAME)).toBe(BackgroundTaskResult.Failed);
});
