import {
    type ArgumentsHost,
    Catch,
    type ExceptionFilter,
    type HttpException,
    HttpStatus,
    Logger,
    ServiceUnavailableException,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiException } from './api.exception.js';
import type { ErrorCode } from './error-code.js';

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
    [HttpStatus.NOT_FOUND]: 'NOT_FOUND',
    [HttpStatus.PAYLOAD_TOO_LARGE]: 'PAYLOAD_TOO_LARGE',
    [HttpStatus.TOO_MANY_REQUESTS]: 'RATE_LIMITED',
};

/** Matches the 4xx errors of Nest, Express and the body parser. */
function isClientError(error: unknown): error is Error & { status: number } {
    return (
        error instanceof Error &&
        'status' in error &&
        typeof error.status === 'number' &&
        error.status < 500
    );
}

/** Gives every failure the shape of `ErrorDto`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
    private readonly logger = new Logger(ApiExceptionFilter.name);

    catch(error: unknown, host: ArgumentsHost): void {
        const exception = this.convertError(error);
        host.switchToHttp()
            .getResponse<Response>()
            .status(exception.getStatus())
            .json(exception.getResponse());
    }

    private convertError(error: unknown): HttpException {
        // A failed health check keeps its own body, which names each check.
        if (
            error instanceof ApiException ||
            error instanceof ServiceUnavailableException
        ) {
            return error;
        }
        if (isClientError(error)) {
            return new ApiException(
                ERROR_CODE_BY_STATUS[error.status] ?? 'VALIDATION_FAILED',
                error.message,
            );
        }
        this.logger.error({ err: error }, 'Unhandled request error');
        return new ApiException('INTERNAL_ERROR', 'Internal server error');
    }
}
