import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module.js';
import { PushService } from './push.service.js';
import { PushWorker } from './push.worker.js';

@Module({
    imports: [DevicesModule],
    providers: [PushService, PushWorker],
    exports: [PushService],
})
export class PushModule {}
