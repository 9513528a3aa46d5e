import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import type { Request, Response } from 'express';
import { LoggerModule } from 'nestjs-pino';
import type { DestinationStream } from 'pino';
import { AccountModule } from './account/account.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CheckInsModule } from './check-ins/check-ins.module.js';
import { Clock } from './common/clock.js';
import { ProviderEndpoints } from './config/provider-endpoints.js';
import { Settings } from './config/settings.js';
import { DatabaseModule } from './database/database.module.js';
import { DeadlinesModule } from './deadlines/deadlines.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { ApiExceptionFilter } from './errors/api-exception.filter.js';
import { GroupsModule } from './groups/groups.module.js';
import { HealthModule } from './health/health.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { buildLoggerOptions } from './logging/logger-options.js';
import { RelativesModule } from './relatives/relatives.module.js';
import { RetentionModule } from './retention/retention.module.js';
import { RequestValidationPipe } from './validation/request-validation.pipe.js';

/** Everything that an entry point hands to the application. */
export interface AppDependencies {
    settings: Settings;
    clock: Clock;
    providerEndpoints: ProviderEndpoints;
    logDestination: DestinationStream;
}

@Module({
    imports: [
        DatabaseModule,
        JobsModule,
        AuthModule,
        AccountModule,
        AlertsModule,
        CheckInsModule,
        DeadlinesModule,
        DevicesModule,
        GroupsModule,
        HealthModule,
        RelativesModule,
        RetentionModule,
    ],
    providers: [
        { provide: APP_FILTER, useClass: ApiExceptionFilter },
        { provide: APP_PIPE, useClass: RequestValidationPipe },
    ],
})
export class AppModule {
    static forRoot({
        settings,
        clock,
        providerEndpoints,
        logDestination,
    }: AppDependencies): DynamicModule {
        return {
            module: AppModule,
            global: true,
            imports: [
                LoggerModule.forRoot<Request, Response>({
                    pinoHttp: [buildLoggerOptions(settings), logDestination],
                }),
            ],
            providers: [
                { provide: Settings, useValue: settings },
                { provide: Clock, useValue: clock },
                { provide: ProviderEndpoints, useValue: providerEndpoints },
            ],
            exports: [Settings, Clock, ProviderEndpoints],
        };
    }
}
