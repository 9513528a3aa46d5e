import type { BackgroundRefresh } from '@/src/services/background-refresh';

export class FakeBackgroundRefresh implements BackgroundRefresh {
    private task: (() => Promise<void>) | undefined;

    async register(task: () => Promise<void>): Promise<void> {
        this.task = task;
    }

    async runTask(): Promise<void> {
        await this.task?.();
    }
}
