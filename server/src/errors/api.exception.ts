import { HttpException } from '@nestjs/common';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-code.js';
import type { ErrorDto } from './error.dto.js';

export class ApiException extends HttpException {
    constructor(
        code: ErrorCode,
        message: string,
        details: Pick<ErrorDto, 'field' | 'retryAt'> = {},
    ) {
        super({ code, message, ...details }, STATUS_BY_ERROR_CODE[code]);
    }
}

/** Also used for another user's record, so that ids cannot be probed. */
export class RecordNotFoundException extends ApiException {
    constructor(recordType: string, id: string) {
        super('NOT_FOUND', `${recordType} ${id} was not found`);
    }
}
