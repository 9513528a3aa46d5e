import { ApiError } from '@/src/api/api-error';
import type { ErrorCode } from '@/src/api/generated/client';
import { en } from './en';
import { getErrorMessage } from './error-message';

describe('getErrorMessage', () => {
    it.each([
        [
            'a code that this release does not know',
            new ApiError('refused', 409, { code: 'NEW_CODE' as ErrorCode }),
        ],
        ['a response without a code', new ApiError('bad gateway', 502)],
        ['a programming error', new TypeError('user is undefined')],
    ])('gives the general message for %s', (_description, error) => {
        expect(getErrorMessage(error)).toBe(en.errors.unknown);
    });
});
