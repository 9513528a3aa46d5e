import type { UserStatus } from '../database/schema/index.js';
import {
    type GroupDto,
    MEMBER_STATUSES,
    type MemberDto,
    type StatusCountsDto,
} from './group.dto.js';
import type {
    JoinedGroup,
    MemberRow,
    StatusCountRow,
} from './groups.repository.js';

const nameCollator = new Intl.Collator('ko');

function getMemberStatus(status: UserStatus): MemberDto['status'] {
    return status === 'reminding' ? 'ok' : status;
}

function sumStatusCounts(rows: StatusCountRow[]): StatusCountsDto {
    const counts = { ok: 0, overdue: 0, alerted: 0, paused: 0, notStarted: 0 };
    for (const { status, hasCheckedIn, memberCount } of rows) {
        const key =
            status === 'paused' && !hasCheckedIn
                ? 'notStarted'
                : getMemberStatus(status);
        counts[key] += memberCount;
    }
    return counts;
}

export function buildGroupDto(
    { group, membership, ownerName }: JoinedGroup,
    countRows: StatusCountRow[],
): GroupDto {
    const rows = countRows.filter((row) => row.groupId === group.id);
    return {
        id: group.id,
        name: group.name,
        role: membership.role,
        ownerName,
        memberCount: rows.reduce((total, row) => total + row.memberCount, 0),
        membership: { id: membership.id, displayName: membership.displayName },
        statusCounts:
            membership.role === 'owner' ? sumStatusCounts(rows) : null,
    };
}

/** Sorts by urgency, then by name. */
export function buildMemberDtos(rows: MemberRow[]): MemberDto[] {
    return rows
        .map((row) => ({ ...row, status: getMemberStatus(row.status) }))
        .toSorted(
            (first, second) =>
                MEMBER_STATUSES.indexOf(first.status) -
                    MEMBER_STATUSES.indexOf(second.status) ||
                nameCollator.compare(first.displayName, second.displayName),
        );
}
