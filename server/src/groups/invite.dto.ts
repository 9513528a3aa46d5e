import { ApiProperty } from '@nestjs/swagger';
import { IsString, IsUUID } from 'class-validator';
import { normalizeInviteCode } from '../input-rules/invite-code.js';
import { NormalizeString } from '../validation/property.decorators.js';

export class CreateInviteDto {
    @ApiProperty({ format: 'uuid' })
    @IsUUID()
    groupId: string;
}

export class InviteCodeDto {
    @ApiProperty({
        description: 'Letter case, spaces and hyphens are ignored.',
    })
    @NormalizeString(normalizeInviteCode)
    @IsString()
    code: string;
}

export class InviteDto {
    @ApiProperty({ example: 'K7QM4XWD' })
    code: string;

    @ApiProperty()
    expiresAt: Date;
}

export class InvitePreviewDto {
    @ApiProperty()
    groupName: string;

    @ApiProperty()
    inviterName: string;

    @ApiProperty({ type: 'integer', description: 'Excludes the owner.' })
    memberCount: number;
}
