import { Module } from '@nestjs/common';
import { SmsDeliveryRepository } from './sms-delivery.repository.js';
import { SmsRepository } from './sms.repository.js';
import { SmsService } from './sms.service.js';
import { SmsWorker } from './sms.worker.js';
import { SmtpClient } from './smtp.client.js';

@Module({
    providers: [
        SmsDeliveryRepository,
        SmsRepository,
        SmsService,
        SmsWorker,
        SmtpClient,
    ],
    exports: [SmsRepository, SmsService],
})
export class SmsModule {}
