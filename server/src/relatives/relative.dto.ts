import { ApiProperty, PartialType } from '@nestjs/swagger';
import { IsIn } from 'class-validator';
import {
    type Relation,
    relation,
    type SmsKind,
    smsKind,
    type SmsStatus,
    smsStatus,
} from '../database/schema/index.js';
import {
    MobileNumberProperty,
    NameProperty,
} from '../validation/property.decorators.js';

export class CreateRelativeDto {
    @NameProperty()
    name: string;

    @ApiProperty({ enum: relation.enumValues, enumName: 'Relation' })
    @IsIn(relation.enumValues)
    relation: Relation;

    @MobileNumberProperty()
    phone: string;
}

export class UpdateRelativeDto extends PartialType(CreateRelativeDto, {
    skipNullProperties: false,
}) {}

class SmsSummaryDto {
    @ApiProperty({ enum: smsKind.enumValues, enumName: 'SmsKind' })
    kind: SmsKind;

    @ApiProperty({ enum: smsStatus.enumValues, enumName: 'SmsStatus' })
    status: SmsStatus;

    @ApiProperty()
    createdAt: Date;
}

export class RelativeDto {
    @ApiProperty({ format: 'uuid' })
    id: string;

    @ApiProperty({ format: 'uuid' })
    uid: string;

    @ApiProperty()
    name: string;

    @ApiProperty({ enum: relation.enumValues, enumName: 'Relation' })
    relation: Relation;

    @ApiProperty({ example: '+821012345678' })
    phone: string;

    @ApiProperty({ type: Date, nullable: true })
    introSentAt: Date | null;

    @ApiProperty({
        type: Date,
        nullable: true,
        description: 'Null when the intro can be resent now.',
    })
    introResendAvailableAt: Date | null;

    @ApiProperty({
        type: SmsSummaryDto,
        nullable: true,
        description:
            'The latest text to the current number that was not cancelled.',
    })
    lastSms: SmsSummaryDto | null;

    @ApiProperty()
    createdAt: Date;
}
