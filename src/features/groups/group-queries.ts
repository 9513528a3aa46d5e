import { INVITE_CODE_LENGTH } from '@/server/src/input-rules/invite-code';
import {
    getGroup,
    getInvite,
    listGroups,
    type GroupDetailDto,
    type GroupDto,
    type InvitePreviewDto,
} from '@/src/api/generated/client';
import { queryKeys } from '@/src/api/query-client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 10_000;

export function useGroupsQuery(): UseQueryResult<GroupDto[]> {
    return useQuery({
        queryKey: queryKeys.groups,
        queryFn: () => listGroups(),
        enabled: useIsFocused(),
        refetchInterval: POLL_INTERVAL_MS,
    });
}

export function useGroupQuery(groupId: string): UseQueryResult<GroupDetailDto> {
    return useQuery({
        queryKey: [...queryKeys.groups, groupId],
        queryFn: () => getGroup(groupId),
        enabled: useIsFocused(),
        refetchInterval: POLL_INTERVAL_MS,
        // An owner must not be shown the statuses of an earlier visit.
        gcTime: 0,
    });
}

/** Idle until the normalized `code` is complete. Look-ups are rate-limited. */
export function useInviteQuery(code: string): UseQueryResult<InvitePreviewDto> {
    return useQuery({
        queryKey: [...queryKeys.invites, code],
        queryFn: () => getInvite(code),
        enabled: code.length === INVITE_CODE_LENGTH,
        refetchOnWindowFocus: false,
        gcTime: 0,
    });
}
