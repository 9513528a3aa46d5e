import {
    createGroup,
    createInvite,
    createMembership,
    deleteGroup,
    deleteMembership,
    updateGroup,
    updateMembership,
    type GroupDto,
    type InviteDto,
} from '@/src/api/generated/client';
import { queryClient, queryKeys } from '@/src/api/query-client';

function refetchGroups(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.groups });
}

function removeCachedGroup(groupId: string): void {
    queryClient.setQueryData<GroupDto[]>(queryKeys.groups, (groups) =>
        groups?.filter(({ id }) => id !== groupId),
    );
}

export async function addGroup(name: string): Promise<GroupDto> {
    const group = await createGroup({ name });
    queryClient.setQueryData<GroupDto[]>(queryKeys.groups, (groups = []) => [
        ...groups,
        group,
    ]);
    return group;
}

export async function renameGroup(
    groupId: string,
    name: string,
): Promise<void> {
    await updateGroup(groupId, { name });
    await refetchGroups();
}

export async function removeGroup(group: GroupDto): Promise<void> {
    await deleteGroup(group.id);
    removeCachedGroup(group.id);
}

export function requestInvite(groupId: string): Promise<InviteDto> {
    return createInvite({ groupId });
}

export async function joinGroup(
    code: string,
    displayName: string,
): Promise<void> {
    await createMembership({ code, displayName });
    // The Groups tab shows its loading state instead of the outdated list.
    await queryClient.resetQueries({ queryKey: queryKeys.groups });
}

export async function leaveGroup(group: GroupDto): Promise<void> {
    await deleteMembership(group.membership.id);
    removeCachedGroup(group.id);
}

export async function changeDisplayName(
    membershipId: string,
    displayName: string,
): Promise<void> {
    await updateMembership(membershipId, { displayName });
    await refetchGroups();
}

export async function removeMember(membershipId: string): Promise<void> {
    await deleteMembership(membershipId);
    await refetchGroups();
}
