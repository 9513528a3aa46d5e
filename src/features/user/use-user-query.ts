import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { userQueryOptions, type User } from './user-cache';

const POLL_INTERVAL_MS = 3000;

/** Reads the user that `useUserPolling` keeps current. */
export function useUserQuery(): UseQueryResult<User> {
    return useQuery({ ...userQueryOptions, refetchOnMount: false });
}

/** Polls GET /me while the app is in the foreground. Mounted once. */
export function useUserPolling(): void {
    useQuery({
        ...userQueryOptions,
        refetchInterval: POLL_INTERVAL_MS,
        notifyOnChangeProps: [],
    });
}
