import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const IS_PUBLIC = Symbol('isPublic');

/** Exempts a controller's routes from AuthGuard. */
export function Public(): ClassDecorator {
    return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}
