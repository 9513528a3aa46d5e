import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-code.js';

export class ErrorDto {
    @ApiProperty({
        enum: Object.keys(STATUS_BY_ERROR_CODE),
        enumName: 'ErrorCode',
    })
    code: ErrorCode;

    @ApiProperty({ description: 'For developers. The app translates `code`.' })
    message: string;

    @ApiPropertyOptional({ description: 'The body field that was refused.' })
    field?: string;

    @ApiPropertyOptional({
        type: Date,
        description: 'When the same request will be accepted.',
    })
    retryAt?: Date;
}
