import {
    Injectable,
    Logger,
    type OnApplicationBootstrap,
    type OnModuleDestroy,
} from '@nestjs/common';
import { DeadlinesService } from './deadlines.service.js';

const POLL_INTERVAL_MS = 500;

/** Polls for due users, one pass at a time, until the server shuts down. */
@Injectable()
export class DeadlineScheduler
    implements OnApplicationBootstrap, OnModuleDestroy
{
    private readonly logger = new Logger(DeadlineScheduler.name);
    private interval?: NodeJS.Timeout;
    private activePass?: Promise<void>;

    constructor(private readonly deadlinesService: DeadlinesService) {}

    onApplicationBootstrap(): void {
        this.interval = setInterval(() => {
            this.activePass ??= this.runPass();
        }, POLL_INTERVAL_MS);
    }

    async onModuleDestroy(): Promise<void> {
        clearInterval(this.interval);
        await this.activePass;
    }

    private async runPass(): Promise<void> {
        try {
            await this.deadlinesService.processDueUsers();
        } catch (error) {
            this.logger.error({ err: error }, 'Scheduler pass failed');
        } finally {
            this.activePass = undefined;
        }
    }
}
