import { listRelatives, type RelativeDto } from '@/src/api/generated/client';
import { queryKeys } from '@/src/api/query-client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const SENDING_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 10_000;

/** Polls while the calling screen is visible, faster while a text is queued. */
export function useRelativesQuery(): UseQueryResult<RelativeDto[]> {
    return useQuery({
        queryKey: queryKeys.relatives,
        queryFn: () => listRelatives(),
        enabled: useIsFocused(),
        refetchInterval: ({ state }) =>
            state.data?.some(({ lastSms }) => lastSms?.status === 'queued')
                ? SENDING_POLL_INTERVAL_MS
                : IDLE_POLL_INTERVAL_MS,
    });
}
