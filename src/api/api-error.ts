import type { ErrorCode, ErrorDto } from './generated/client';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Unlike an axios error it holds no headers, so it is safe to persist. */
export class ApiError extends Error {
    /** Undefined when no response arrived. */
    readonly status: number | undefined;
    readonly code: ErrorCode | undefined;
    readonly field: string | undefined;
    readonly retryAt: string | undefined;

    constructor(message: string, status?: number, body?: Partial<ErrorDto>) {
        super(body?.message ?? message);
        this.name = 'ApiError';
        this.status = status;
        this.code = body?.code;
        this.field = body?.field;
        this.retryAt = body?.retryAt;
    }
}

/** True when the server refused the request and would refuse it again. */
export function isPermanentRefusal(error: unknown): boolean {
    return (
        error instanceof ApiError &&
        error.status !== undefined &&
        error.status >= 400 &&
        error.status < 500 &&
        !RETRYABLE_CLIENT_STATUSES.includes(error.status)
    );
}
