import { Module } from '@nestjs/common';
import { RelativesRepositoryModule } from '../relatives/relatives-repository.module.js';
import { SmsModule } from '../sms/sms.module.js';
import { UsersModule } from '../users/users.module.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';
import { EmergencyService } from './emergency.service.js';

@Module({
    imports: [RelativesRepositoryModule, SmsModule, UsersModule],
    controllers: [AlertsController],
    providers: [AlertsRepository, AlertsService, EmergencyService],
    exports: [AlertsService, EmergencyService],
})
export class AlertsModule {}
