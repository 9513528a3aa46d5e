import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn, IsUUID, ValidateIf } from 'class-validator';
import { type CheckInSource, checkInSource } from '../database/schema/index.js';
import { IsTimestamp } from '../validation/property.decorators.js';

export class CreateCheckInDto {
    @ApiPropertyOptional({
        format: 'uuid',
        description: 'Idempotency key: the server records an id once.',
    })
    @ValidateIf((_dto, value) => value !== undefined)
    @IsUUID('loose')
    id?: string;

    @ApiProperty({ format: 'uuid', description: "The session's own device." })
    @IsUUID()
    deviceId: string;

    @ApiProperty({ enum: checkInSource.enumValues, enumName: 'CheckInSource' })
    @IsIn(checkInSource.enumValues)
    source: CheckInSource;

    @ApiPropertyOptional({
        type: Date,
        description:
            'A tap from before the current pause or emergency is refused. The recorded time is always the server time.',
    })
    @ValidateIf((_dto, value) => value !== undefined)
    @IsTimestamp()
    tappedAt?: string;
}
