import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import { HealthCheck, type HealthCheckResult } from '@nestjs/terminus';
import { Public } from '../auth/public.decorator.js';
import { HealthService } from './health.service.js';

@Controller('health')
@Public()
export class HealthController {
    constructor(private readonly healthService: HealthService) {}

    @Get()
    @HealthCheck({ noCache: true, swaggerDocumentation: false })
    @ApiOkResponse({
        description:
            '`status` is `ok`, or `degraded` while the SMS gateway fails.',
    })
    @ApiServiceUnavailableResponse({
        description:
            'The database is down, or due events are over a minute late.',
    })
    getHealth(): Promise<HealthCheckResult> {
        return this.healthService.checkHealth();
    }
}
