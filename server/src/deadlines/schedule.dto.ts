import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Matches, ValidateIf } from 'class-validator';
import { IANAZone } from 'luxon';
import {
    IsTimestamp,
    IsValidString,
} from '../validation/property.decorators.js';
import {
    type DeviceNotification,
    NOTIFICATION_KINDS,
    type NotificationKind,
} from './notification.js';
import type { SleepHours } from './sleep-hours.js';

function TimeOfDayProperty(example: string): PropertyDecorator {
    return applyDecorators(
        ApiProperty({ example }),
        Matches(/^([01]\d|2[0-3]):[0-5]\d$/, {
            message: '$property must be a time from 00:00 to 23:59',
        }),
    );
}

export class SleepHoursDto implements SleepHours {
    @TimeOfDayProperty('22:00')
    startTime: string;

    @TimeOfDayProperty('07:00')
    endTime: string;

    @ApiProperty({ example: 'Asia/Seoul' })
    @IsValidString(
        (input) => IANAZone.isValidZone(input),
        '$property must be an IANA time zone, such as Asia/Seoul',
    )
    timeZone: string;
}

export class PauseScheduleDto {
    @ApiProperty({
        type: Date,
        nullable: true,
        description: 'Null pauses until the next check-in.',
    })
    @ValidateIf((_dto, value) => value !== null)
    @IsTimestamp()
    resumeAt: string | null;
}

export class NotificationDto implements DeviceNotification {
    @ApiProperty({
        maxLength: 64,
        description: "Equals the push payload's `notificationId`.",
    })
    id: string;

    @ApiProperty({ enum: NOTIFICATION_KINDS, enumName: 'NotificationKind' })
    kind: NotificationKind;

    @ApiProperty()
    scheduledAt: Date;
}
