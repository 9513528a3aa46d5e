import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { DeadlinesModule } from '../deadlines/deadlines.module.js';
import { SmsModule } from '../sms/sms.module.js';
import { HealthController } from './health.controller.js';
import { HealthService } from './health.service.js';

@Module({
    imports: [TerminusModule, DeadlinesModule, SmsModule],
    controllers: [HealthController],
    providers: [HealthService],
})
export class HealthModule {}
