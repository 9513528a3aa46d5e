import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CheckInsModule } from '../check-ins/check-ins.module.js';
import { PushModule } from '../push/push.module.js';
import { RelativesRepositoryModule } from '../relatives/relatives-repository.module.js';
import { UsersModule } from '../users/users.module.js';
import { DeadlineScheduler } from './deadline-scheduler.js';
import { DeadlinesRepository } from './deadlines.repository.js';
import { DeadlinesService } from './deadlines.service.js';
import { ScheduleController } from './schedule.controller.js';
import { ScheduleService } from './schedule.service.js';

@Module({
    imports: [
        AlertsModule,
        CheckInsModule,
        PushModule,
        RelativesRepositoryModule,
        UsersModule,
    ],
    controllers: [ScheduleController],
    providers: [
        DeadlineScheduler,
        DeadlinesRepository,
        DeadlinesService,
        ScheduleService,
    ],
    exports: [DeadlinesService],
})
export class DeadlinesModule {}
