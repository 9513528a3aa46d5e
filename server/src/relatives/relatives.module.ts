import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { SmsModule } from '../sms/sms.module.js';
import { UsersModule } from '../users/users.module.js';
import { RelativesRepositoryModule } from './relatives-repository.module.js';
import { RelativesController } from './relatives.controller.js';
import { RelativesService } from './relatives.service.js';

@Module({
    imports: [AlertsModule, RelativesRepositoryModule, SmsModule, UsersModule],
    controllers: [RelativesController],
    providers: [RelativesService],
})
export class RelativesModule {}
