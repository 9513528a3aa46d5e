import { ApiProperty, ApiPropertyOptional, PickType } from '@nestjs/swagger';
import { type GroupRole, groupRole } from '../database/schema/index.js';
import { NameProperty } from '../validation/property.decorators.js';
import { MembershipDto } from './membership.dto.js';

/** Most urgent first. */
export const MEMBER_STATUSES = ['alerted', 'overdue', 'paused', 'ok'] as const;

type MemberStatus = (typeof MEMBER_STATUSES)[number];

export class CreateGroupDto {
    @NameProperty()
    name: string;
}

export class UpdateGroupDto extends CreateGroupDto {}

class MembershipSummaryDto extends PickType(MembershipDto, [
    'id',
    'displayName',
]) {}

export class MemberDto extends MembershipSummaryDto {
    @ApiProperty({ enum: MEMBER_STATUSES, enumName: 'MemberStatus' })
    status: MemberStatus;

    @ApiProperty({ type: Date, nullable: true })
    lastCheckInAt: Date | null;
}

export class StatusCountsDto {
    @ApiProperty({ type: 'integer' })
    ok: number;

    @ApiProperty({ type: 'integer' })
    overdue: number;

    @ApiProperty({ type: 'integer' })
    alerted: number;

    @ApiProperty({ type: 'integer', description: 'Excludes `notStarted`.' })
    paused: number;

    @ApiProperty({
        type: 'integer',
        description: 'Paused members who have never checked in.',
    })
    notStarted: number;
}

export class GroupDto {
    @ApiProperty({ format: 'uuid' })
    id: string;

    @ApiProperty()
    name: string;

    @ApiProperty({ enum: groupRole.enumValues, enumName: 'GroupRole' })
    role: GroupRole;

    @ApiProperty()
    ownerName: string;

    @ApiProperty({ type: 'integer', description: 'Excludes the owner.' })
    memberCount: number;

    @ApiProperty()
    membership: MembershipSummaryDto;

    @ApiProperty({
        type: StatusCountsDto,
        nullable: true,
        description: 'Null for a member.',
    })
    statusCounts: StatusCountsDto | null;
}

export class GroupDetailDto extends GroupDto {
    @ApiPropertyOptional({
        type: [MemberDto],
        description: 'Most urgent first. Omitted for a member.',
    })
    members?: MemberDto[];
}
