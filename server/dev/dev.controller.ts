import { Body, Controller, Get, Post } from '@nestjs/common';
import { Public } from '../src/auth/public.decorator.js';
import type { PushPayload } from '../src/push/push-payload.js';
import { DevClockService } from './dev-clock.service.js';
import { AdvanceClockDto, CreateIdTokenDto } from './dev.dto.js';
import type { IdTokenCredential } from './loopback/identity-provider.js';
import { LoopbackServices } from './loopback/services.js';
import type { ReceivedSms } from './loopback/smtp-gateway.js';

@Controller('dev')
@Public()
export class DevController {
    constructor(
        private readonly services: LoopbackServices,
        private readonly devClockService: DevClockService,
    ) {}

    @Post('id-token')
    createIdToken(@Body() dto: CreateIdTokenDto): Promise<IdTokenCredential> {
        return this.services.identityProvider.issueIdToken(dto.provider, {
            sub: dto.subject,
        });
    }

    @Post('clock')
    advanceClock(@Body() dto: AdvanceClockDto): Promise<{ serverTime: Date }> {
        return this.devClockService.advanceClock(dto.advanceMinutes);
    }

    @Get('sent-messages')
    listSentMessages(): { sms: ReceivedSms[]; pushes: PushPayload[] } {
        return {
            sms: this.services.smtpGateway.messages,
            pushes: this.services.pushGateway.pushes,
        };
    }
}
