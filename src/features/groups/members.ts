import type { MemberDto, StatusCountsDto } from '@/src/api/generated/client';
import type { User } from '@/src/features/user/user-cache';

type MemberDisplayStatus = MemberDto['status'] | 'not_started';

export function getMemberDisplayStatus({
    status,
    lastCheckInAt,
}: MemberDto): MemberDisplayStatus {
    return status === 'paused' && lastCheckInAt === null
        ? 'not_started'
        : status;
}

/** Lists the statuses that have members, most urgent first. */
export function listStatusCounts(
    counts: StatusCountsDto,
): { status: MemberDisplayStatus; memberCount: number }[] {
    const statusCounts = [
        { status: 'alerted', memberCount: counts.alerted },
        { status: 'overdue', memberCount: counts.overdue },
        { status: 'paused', memberCount: counts.paused },
        { status: 'not_started', memberCount: counts.notStarted },
        { status: 'ok', memberCount: counts.ok },
    ] as const;
    return statusCounts.filter(({ memberCount }) => memberCount > 0);
}

/** Builds the row that a group's owner sees for `user`. */
export function buildOwnMember(
    { status, lastCheckInAt }: User,
    membership: Pick<MemberDto, 'id' | 'displayName'>,
): MemberDto {
    return {
        ...membership,
        status: status === 'reminding' ? 'ok' : status,
        lastCheckInAt,
    };
}

/** NFKD splits Hangul into letters, so a half-composed syllable matches too. */
function normalizeForSearch(text: string): string {
    return text.normalize('NFKD').replace(/\s/g, '').toLowerCase();
}

export function filterMembers(
    members: MemberDto[],
    searchText: string,
): MemberDto[] {
    const searchTerm = normalizeForSearch(searchText);
    return members.filter(({ displayName }) =>
        normalizeForSearch(displayName).includes(searchTerm),
    );
}
