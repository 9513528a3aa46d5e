import { ApiProperty, IntersectionType } from '@nestjs/swagger';
import { type GroupRole, groupRole } from '../database/schema/index.js';
import { NameProperty } from '../validation/property.decorators.js';
import { InviteCodeDto } from './invite.dto.js';

export class UpdateMembershipDto {
    @NameProperty()
    displayName: string;
}

export class CreateMembershipDto extends IntersectionType(
    InviteCodeDto,
    UpdateMembershipDto,
) {}

export class MembershipDto {
    @ApiProperty({ format: 'uuid' })
    id: string;

    @ApiProperty({ format: 'uuid' })
    groupId: string;

    @ApiProperty()
    displayName: string;

    @ApiProperty({ enum: groupRole.enumValues, enumName: 'GroupRole' })
    role: GroupRole;

    @ApiProperty()
    joinedAt: Date;
}
