import { ApiProperty } from '@nestjs/swagger';
import {
    type AlertKind,
    alertKind,
    type SmsStatus,
    smsStatus,
} from '../database/schema/index.js';

export class AlertRecipientDto {
    @ApiProperty({ format: 'uuid' })
    relativeId: string;

    @ApiProperty()
    name: string;

    @ApiProperty({ enum: smsStatus.enumValues, enumName: 'SmsStatus' })
    status: SmsStatus;

    @ApiProperty({ type: Date, nullable: true })
    sentAt: Date | null;

    @ApiProperty({
        enum: smsStatus.enumValues,
        enumName: 'SmsStatus',
        nullable: true,
    })
    resolutionStatus: SmsStatus | null;
}

export class AlertDto {
    @ApiProperty({ format: 'uuid' })
    id: string;

    @ApiProperty({ enum: alertKind.enumValues, enumName: 'AlertKind' })
    kind: AlertKind;

    @ApiProperty()
    openedAt: Date;

    @ApiProperty({ type: Date, nullable: true })
    resolvedAt: Date | null;

    @ApiProperty()
    canSendResolutionSms: boolean;

    @ApiProperty({ type: [AlertRecipientDto] })
    recipients: AlertRecipientDto[];
}
