import { type DynamicModule, Module } from '@nestjs/common';
import { AppModule } from '../src/app.module.js';
import type { Settings } from '../src/config/settings.js';
import { DeadlinesModule } from '../src/deadlines/deadlines.module.js';
import { RetentionModule } from '../src/retention/retention.module.js';
import { SmsModule } from '../src/sms/sms.module.js';
import { AdjustableClock } from './adjustable-clock.js';
import { DevClockService } from './dev-clock.service.js';
import { DevController } from './dev.controller.js';
import { LoopbackServices } from './loopback/services.js';

/** The production application with stand-ins handed in, plus the /dev routes. */
@Module({
    imports: [DeadlinesModule, RetentionModule, SmsModule],
    controllers: [DevController],
    providers: [DevClockService],
})
export class DevModule {
    static forRoot(
        settings: Settings,
        clock: AdjustableClock,
        services: LoopbackServices,
    ): DynamicModule {
        return {
            module: DevModule,
            imports: [
                AppModule.forRoot({
                    settings,
                    clock,
                    providerEndpoints: services.identityProvider.endpoints,
                    logDestination: process.stdout,
                }),
            ],
            providers: [
                { provide: AdjustableClock, useValue: clock },
                { provide: LoopbackServices, useValue: services },
            ],
        };
    }
}
