import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, Response } from 'express';
import type { Options } from 'pino-http';
import type { Settings } from '../config/settings.js';

interface SerializedError {
    type: string;
    code?: unknown;
    stack?: string;
    cause?: SerializedError;
}

// Drizzle's message lists the query's parameters, and the other properties of
// a PostgreSQL error quote row values, so neither is copied.
function serializeError(error: unknown): SerializedError {
    if (error instanceof DrizzleQueryError) {
        return serializeError(error.cause);
    }
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        stack: error.stack,
        cause: error.cause ? serializeError(error.cause) : undefined,
    };
}

/** Logs the route pattern, because a URL can hold an invite or OAuth code. */
function summarizeRequest(
    request: Request,
    response: Response,
    responseTime: number,
): object {
    const route = request.route as { path: string } | undefined;
    return {
        method: request.method,
        route: route?.path,
        statusCode: response.statusCode,
        responseTime,
    };
}

/** Logs an allowlist of fields, so that no token, name or number is written. */
export function buildLoggerOptions(
    settings: Settings,
): Options<Request, Response> {
    return {
        level: settings.LOG_LEVEL,
        quietReqLogger: true,
        quietResLogger: true,
        wrapSerializers: false,
        serializers: { err: serializeError, req: () => undefined },
        customSuccessObject: (request, response, { responseTime }) =>
            summarizeRequest(request, response, responseTime),
        customErrorObject: (request, response, _error, { responseTime }) =>
            summarizeRequest(request, response, responseTime),
    };
}
