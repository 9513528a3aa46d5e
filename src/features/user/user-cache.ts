import { ApiError } from '@/src/api/api-error';
import {
    getMe,
    updateMe,
    type UpdateUserDto,
    type UserDto,
} from '@/src/api/generated/client';
import { queryClient, queryKeys } from '@/src/api/query-client';
import { updateClockOffset } from '@/src/features/time/server-clock';
import { queryOptions } from '@tanstack/react-query';

/** Without `serverTime`, an unchanged poll keeps the cached object. */
export type User = Omit<UserDto, 'serverTime'>;

type UserRequest = () => Promise<UserDto>;

async function requestUser(request: UserRequest): Promise<User> {
    const sentAtMs = Date.now();
    const { serverTime, ...user } = await request();
    // A Wi-Fi login page or a proxy can answer 200 with a body of its own.
    if (serverTime === undefined) {
        throw new ApiError('response body has no serverTime');
    }
    updateClockOffset(serverTime, sentAtMs);
    return user;
}

export const userQueryOptions = queryOptions({
    queryKey: queryKeys.user,
    queryFn: () => requestUser(getMe),
});

export function getCachedUser(): User | undefined {
    return queryClient.getQueryData(userQueryOptions.queryKey);
}

/** Sends a request that changes the user, and caches its response. */
export async function mutateUser(request: UserRequest): Promise<void> {
    const user = await requestUser(request);
    // A poll that is still in flight may have read the user before this change.
    await queryClient.cancelQueries({ queryKey: queryKeys.user });
    queryClient.setQueryData(userQueryOptions.queryKey, user);
}

export function updateUser(changes: UpdateUserDto): Promise<void> {
    return mutateUser(() => updateMe(changes));
}
