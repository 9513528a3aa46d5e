import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { JobQueue } from '../jobs/job-queue.js';
import { RetentionRepository } from './retention.repository.js';

const RETENTION_PERIOD_MS = 30 * DAY_MS;
const EVERY_HOUR = '17 * * * *';

@Injectable()
export class RetentionService implements OnApplicationBootstrap {
    constructor(
        private readonly clock: Clock,
        private readonly jobQueue: JobQueue,
        private readonly retentionRepository: RetentionRepository,
    ) {}

    async onApplicationBootstrap(): Promise<void> {
        await this.jobQueue.scheduleTask('retention', EVERY_HOUR, () =>
            this.deleteExpiredRecords(),
        );
    }

    async deleteExpiredRecords(): Promise<void> {
        const cutoff = addMilliseconds(this.clock.now(), -RETENTION_PERIOD_MS);
        await this.retentionRepository.deleteRecordsBefore(cutoff);
    }
}
