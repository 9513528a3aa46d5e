import type { User } from '../database/schema/index.js';
import { ApiException } from '../errors/api.exception.js';

export interface Profile {
    name: string;
    phone: string;
}

export function requireProfile({
    name,
    phone,
}: Pick<User, 'name' | 'phone'>): Profile {
    if (name === null || phone === null) {
        throw new ApiException(
            'PROFILE_REQUIRED',
            'Set name and phone with PATCH /me first',
        );
    }
    return { name, phone };
}
