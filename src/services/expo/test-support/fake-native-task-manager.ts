import { randomUUID } from 'node:crypto';
import { installNativeModule } from './install-native-module';

const EVENT_NAME = 'TaskManager.executeTask';

const resolversByEventId = new Map<string, (result: unknown) => void>();

const emitter = installNativeModule('ExpoTaskManager', {
    EVENT_NAME,
    isTaskRegisteredAsync: async () => false,
    async notifyTaskFinishedAsync(
        _taskName: string,
        { eventId, result }: { eventId: string; result: unknown },
    ) {
        resolversByEventId.get(eventId)?.(result);
    },
});

/** Resolves to the task's result when JavaScript reports it as finished. */
export function executeTask(taskName: string, data?: object): Promise<unknown> {
    return new Promise((resolve) => {
        const eventId = randomUUID();
        resolversByEventId.set(eventId, resolve);
        emitter.emit(EVENT_NAME, {
            data,
            error: null,
            executionInfo: { eventId, taskName },
        });
    });
}
