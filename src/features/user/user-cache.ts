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

let sentMutationCount = 0;
let cachedMutationNumber = 0;

async function requestUser(request: UserRequest): Promise<User> {
    const sentAtMs = Date.now();
    const { serverTime, ...user } = await request();
    // A proxy can answer 200 with JSON of its own.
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

/** Never rejects: after a failure the cached user remains. */
export async function refetchUser(): Promise<void> {
    // The cached user counts as fresh after the device clock is set back.
    await queryClient.invalidateQueries({
        queryKey: queryKeys.user,
        refetchType: 'none',
    });
    await Promise.allSettled([queryClient.query(userQueryOptions)]);
}

/** Sends a request that changes the user, and caches its response. */
export async function mutateUser(request: UserRequest): Promise<void> {
    const mutationNumber = ++sentMutationCount;
    const user = await requestUser(request);
    // A poll that is still in flight may have read the user before this change.
    await queryClient.cancelQueries({ queryKey: queryKeys.user });
    // Responses arrived out of order, so either one can be the outdated one.
    if (mutationNumber < cachedMutationNumber) {
        await refetchUser();
        return;
    }
    cachedMutationNumber = mutationNumber;
    queryClient.setQueryData(userQueryOptions.queryKey, user);
}

export function updateUser(changes: UpdateUserDto): Promise<void> {
    return mutateUser(() => updateMe(changes));
}
