import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { isRFC3339, Matches, MaxLength, ValidateBy } from 'class-validator';
import { DateTime } from 'luxon';
import {
    findNameError,
    MAX_NAME_LENGTH,
    normalizeName,
} from '../input-rules/name.js';
import { parseMobileNumber } from '../input-rules/phone-number.js';

/** Applies `normalize` to a string and leaves other types for validation. */
export function NormalizeString(
    normalize: (input: string) => string,
): PropertyDecorator {
    return Transform(({ value }: { value: unknown }) =>
        typeof value === 'string' ? normalize(value) : value,
    );
}

/** Accepts a string for which `isValid` is true. */
export function IsValidString(
    isValid: (input: string) => boolean,
    message: string,
): PropertyDecorator {
    return ValidateBy(
        {
            name: 'isValidString',
            validator: {
                validate: (value: unknown) =>
                    typeof value === 'string' && isValid(value),
            },
        },
        { message },
    );
}

export function IsTimestamp(): PropertyDecorator {
    return IsValidString(
        (input) => isRFC3339(input) && DateTime.fromISO(input).isValid,
        '$property must be an ISO 8601 timestamp with an offset',
    );
}

export function NameProperty(): PropertyDecorator {
    return applyDecorators(
        ApiProperty({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
        NormalizeString(normalizeName),
        IsValidString(
            (input) => findNameError(input) === null,
            `$property must be 1 to ${MAX_NAME_LENGTH} characters, without control characters`,
        ),
    );
}

/** Accepts any ordinary spelling, and converts it to E.164. */
export function MobileNumberProperty(): PropertyDecorator {
    return applyDecorators(
        ApiProperty({ example: '010-1234-5678' }),
        NormalizeString((input) => parseMobileNumber(input).e164 ?? input),
        IsValidString(
            (input) => parseMobileNumber(input).error === null,
            '$property must be a Korean mobile number: 010 followed by 8 digits',
        ),
    );
}

/** An opaque value that another system issued, such as a token or a code. */
export function TokenProperty(
    maxLength: number,
    options: ApiPropertyOptions = {},
): PropertyDecorator {
    return applyDecorators(
        ApiProperty({ ...options, maxLength }),
        MaxLength(maxLength),
        Matches(/^[ -~]+$/, {
            message: '$property must be a non-empty string of printable ASCII',
        }),
    );
}
