import {
    Injectable,
    Logger,
    type OnApplicationShutdown,
    type BeforeApplicationShutdown,
    type OnModuleInit,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
    fromDrizzle,
    type Job,
    type JobInsert,
    type JobResult,
    PgBoss,
    type WorkOptions,
} from 'pg-boss';
import { SECOND_MS } from '../common/time.js';
import { Settings } from '../config/settings.js';
import type { Transaction } from '../database/database.js';
import type { JobPayloads, QueueName } from './queues.js';

const POOL_SIZE = 4;
const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

@Injectable()
export class JobQueue
    implements OnModuleInit, BeforeApplicationShutdown, OnApplicationShutdown
{
    private readonly logger = new Logger(JobQueue.name);
    private readonly boss: PgBoss;

    constructor(settings: Settings) {
        this.boss = new PgBoss({
            connectionString: settings.DATABASE_URL,
            max: POOL_SIZE,
            migrate: false,
            useListenNotify: true,
            // These two bound the time until a crashed worker's jobs run again.
            superviseIntervalSeconds: 2,
            monitorIntervalSeconds: 2,
            maintenanceIntervalSeconds: 600,
        });
        this.boss.on('error', (error) =>
            this.logger.error({ err: error }, 'Job queue error'),
        );
    }

    async onModuleInit(): Promise<void> {
        await this.boss.start().catch((error: NodeJS.ErrnoException) => {
            throw new Error(
                `The database at DATABASE_URL must be reachable and migrated with "npm run db:migrate": ${error.message || error.code}`,
            );
        });
    }

    /** Waits for the jobs in flight. Requests in flight can still enqueue. */
    async beforeApplicationShutdown(): Promise<void> {
        this.logger.log('Waiting for jobs in flight');
        await this.boss.stop({ close: false, timeout: SHUTDOWN_TIMEOUT_MS });
    }

    async onApplicationShutdown(): Promise<void> {
        await this.boss.stop();
    }

    /** The jobs commit or roll back with `tx`. */
    async enqueueJobs<Name extends QueueName>(
        tx: Transaction,
        queueName: Name,
        jobs: JobInsert<JobPayloads[Name]>[],
    ): Promise<void> {
        if (jobs.length > 0) {
            await this.boss.insert(queueName, jobs, {
                db: fromDrizzle(tx, sql),
            });
        }
    }

    /** Runs the jobs of a batch concurrently; each succeeds or fails alone. */
    async startWorkers<Name extends QueueName>(
        queueName: Name,
        options: Pick<WorkOptions, 'batchSize' | 'localConcurrency'>,
        handlePayload: (payload: JobPayloads[Name]) => Promise<void>,
    ): Promise<void> {
        const runJob = async ({
            id,
            data,
        }: Job<JobPayloads[Name]>): Promise<JobResult> => {
            try {
                await handlePayload(data);
                return { id, status: 'completed' };
            } catch (error) {
                this.logger.error(
                    { err: error, queueName, jobId: id },
                    'Job failed',
                );
                return { id, status: 'failed' };
            }
        };
        await this.boss.work(
            queueName,
            {
                ...options,
                perJobResults: true,
                burstWhenBatchFull: true,
                notifyPollingIntervalSeconds: 2,
            },
            (jobs: Job<JobPayloads[Name]>[]) => Promise.all(jobs.map(runJob)),
        );
    }

    /** Runs `runTask` on one instance at each occurrence of `cronExpression`. */
    async scheduleTask(
        queueName: QueueName,
        cronExpression: string,
        runTask: () => Promise<void>,
    ): Promise<void> {
        await this.boss.schedule(
            queueName,
            cronExpression,
            {},
            { missed: 'once' },
        );
        await this.startWorkers(queueName, {}, runTask);
    }
}
