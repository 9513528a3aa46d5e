import {
    type ArgumentMetadata,
    Injectable,
    type ValidationError,
    ValidationPipe,
} from '@nestjs/common';
import { ApiException } from '../errors/api.exception.js';

function createValidationException([error]: ValidationError[]): ApiException {
    return new ApiException(
        'VALIDATION_FAILED',
        Object.values(error.constraints ?? {}).join('; '),
        { field: error.property },
    );
}

// ValidationPipe accepts an array in place of an object, and overflows the
// stack on deeply nested input. Every body in this API is a flat object.
function assertFlatObject(body: unknown): void {
    if (Array.isArray(body)) {
        throw new ApiException(
            'VALIDATION_FAILED',
            'The body must be a JSON object, received an array',
        );
    }
    for (const [field, value] of Object.entries(body ?? {})) {
        if (typeof value === 'object' && value !== null) {
            throw new ApiException(
                'VALIDATION_FAILED',
                `${field} must not be an object or an array`,
                { field },
            );
        }
    }
}

@Injectable()
export class RequestValidationPipe extends ValidationPipe {
    constructor() {
        super({
            transform: true,
            whitelist: true,
            exceptionFactory: createValidationException,
        });
    }

    override transform(
        value: unknown,
        metadata: ArgumentMetadata,
    ): Promise<unknown> {
        if (metadata.type === 'body') {
            assertFlatObject(value);
        }
        return super.transform(value, metadata);
    }
}
