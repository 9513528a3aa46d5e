import { Injectable } from '@nestjs/common';
import {
    type HealthCheckResult,
    HealthCheckService,
    type HealthIndicatorResult,
    HealthIndicatorService,
} from '@nestjs/terminus';
import { MINUTE_MS, SECOND_MS } from '../common/time.js';
import { Database } from '../database/database.js';
import { DeadlinesService } from '../deadlines/deadlines.service.js';
import { SmsService } from '../sms/sms.service.js';

const DATABASE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;

@Injectable()
export class HealthService {
    constructor(
        private readonly db: Database,
        private readonly healthCheckService: HealthCheckService,
        private readonly indicatorService: HealthIndicatorService,
        private readonly deadlinesService: DeadlinesService,
        private readonly smsService: SmsService,
    ) {}

    async checkHealth(): Promise<HealthCheckResult> {
        // Checked first and alone, because the other checks query the database.
        await this.healthCheckService.check([
            this.indicatorService
                .check('database')
                .attempt(async () => {
                    await this.db.execute('select 1');
                })
                .withTimeout(DATABASE_TIMEOUT_MS),
        ]);
        return this.healthCheckService.check([
            () => this.checkScheduler(),
            () => this.checkSms(),
        ]);
    }

    private async checkScheduler(): Promise<HealthIndicatorResult> {
        const scheduler = this.indicatorService.check('scheduler');
        const delayMs = (await this.deadlinesService.getBacklogAgeMs()) ?? 0;
        return delayMs > MAX_DELAY_MS
            ? scheduler.down({ delayMs })
            : scheduler.up({ delayMs });
    }

    /** Never `down`: the server must keep taking check-ins during an SMS outage. */
    private async checkSms(): Promise<HealthIndicatorResult> {
        const sms = this.indicatorService.check('sms');
        const delayedCount =
            await this.smsService.countDelayedAlertSms(MAX_DELAY_MS);
        return delayedCount > 0
            ? sms.degraded({ delayedCount })
            : sms.up({ delayedCount });
    }
}
