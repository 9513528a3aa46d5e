import type { BackgroundRefresh } from '@/src/services/background-refresh';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'background-refresh';

// The shortest interval that Android allows. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createExpoBackgroundRefresh(): BackgroundRefresh {
    return {
        async register(task): Promise<void> {
            // No await may precede defineTask: TaskManager unregisters a task
            // that is undefined when the entry point finishes loading.
            TaskManager.defineTask(TASK_NAME, async () => {
                try {
                    await task();
                    return BackgroundTask.BackgroundTaskResult.Success;
                } catch {
                    return BackgroundTask.BackgroundTaskResult.Failed;
                }
            });
            await BackgroundTask.registerTaskAsync(TASK_NAME, {
                minimumInterval: MINIMUM_INTERVAL_MINUTES,
            });
        },
    };
}
