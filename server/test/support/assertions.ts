import type supertest from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode } from '../../src/errors/error-code.js';

export function expectError(
    response: supertest.Response,
    status: number,
    code: ErrorCode,
    details: object = {},
): void {
    expect({ status: response.status, ...response.body }).toEqual({
        status,
        code,
        message: expect.any(String),
        ...details,
    });
}

export function expectInvalidField(
    response: supertest.Response,
    field: string,
): void {
    expectError(response, 400, 'VALIDATION_FAILED', { field });
}

/** Sends `requests` concurrently, and returns their statuses in ascending order. */
export async function collectStatuses(
    requests: supertest.Test[],
): Promise<number[]> {
    const responses = await Promise.all(requests);
    return responses
        .map((response) => response.status)
        .toSorted((first, second) => first - second);
}
