import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckInsController } from './check-ins.controller.js';
import { CheckInsRepository } from './check-ins.repository.js';
import { CheckInsService } from './check-ins.service.js';

@Module({
    imports: [AlertsModule, UsersModule],
    controllers: [CheckInsController],
    providers: [CheckInsRepository, CheckInsService],
    exports: [CheckInsService],
})
export class CheckInsModule {}
