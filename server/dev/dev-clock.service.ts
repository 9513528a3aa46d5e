import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '../src/common/time.js';
import { Settings } from '../src/config/settings.js';
import { DeadlinesService } from '../src/deadlines/deadlines.service.js';
import { RetentionService } from '../src/retention/retention.service.js';
import { SmsService } from '../src/sms/sms.service.js';
import { AdjustableClock } from './adjustable-clock.js';
import { saveClockAdvance } from './clock-offset.js';
import { drainDueEvents } from './drain-due-events.js';

@Injectable()
export class DevClockService {
    constructor(
        private readonly settings: Settings,
        private readonly clock: AdjustableClock,
        private readonly deadlinesService: DeadlinesService,
        private readonly retentionService: RetentionService,
        private readonly smsService: SmsService,
    ) {}

    /** Moves the clock, then runs the scheduler and the periodic tasks. */
    async advanceClock(minutes: number): Promise<{ serverTime: Date }> {
        const durationMs = Math.round(minutes * MINUTE_MS);
        await saveClockAdvance(this.settings.DATABASE_URL, durationMs);
        this.clock.offsetMs += durationMs;

        await drainDueEvents(this.deadlinesService);
        await this.smsService.recoverUnsentSms();
        await this.retentionService.deleteExpiredRecords();
        return { serverTime: this.clock.now() };
    }
}
