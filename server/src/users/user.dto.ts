import { ApiProperty } from '@nestjs/swagger';
import { AlertDto } from '../alerts/alert.dto.js';
import {
    type Locale,
    locale,
    type Theme,
    theme,
    type UserStatus,
    userStatus,
} from '../database/schema/index.js';
import { NotificationDto, SleepHoursDto } from '../deadlines/schedule.dto.js';

export class UserDto {
    @ApiProperty({ format: 'uuid' })
    uid: string;

    @ApiProperty({ type: String, nullable: true })
    name: string | null;

    @ApiProperty({ type: String, nullable: true, example: '+821012345678' })
    phone: string | null;

    @ApiProperty({ type: 'integer' })
    cycleHours: number;

    @ApiProperty({ enum: userStatus.enumValues, enumName: 'UserStatus' })
    status: UserStatus;

    @ApiProperty({ type: Date, nullable: true })
    lastCheckInAt: Date | null;

    @ApiProperty({
        type: Date,
        nullable: true,
        description: 'The last check-in, or the end of a timed pause.',
    })
    cycleStartedAt: Date | null;

    @ApiProperty({ type: Date, nullable: true })
    deadlineAt: Date | null;

    @ApiProperty({
        type: Date,
        nullable: true,
        description: 'When relatives are texted if no check-in arrives.',
    })
    alertAt: Date | null;

    @ApiProperty({
        type: Date,
        nullable: true,
        description: 'Set only during a timed pause.',
    })
    resumeAt: Date | null;

    @ApiProperty({ type: [String], example: ['6h', '1h'] })
    remindersSent: string[];

    @ApiProperty({ type: SleepHoursDto, nullable: true })
    sleepHours: SleepHoursDto | null;

    @ApiProperty({ type: AlertDto, nullable: true })
    lastAlert: AlertDto | null;

    @ApiProperty({
        type: [NotificationDto],
        description: 'The notifications that are not yet due, in time order.',
    })
    notifications: NotificationDto[];

    @ApiProperty({ enum: theme.enumValues, enumName: 'Theme' })
    theme: Theme;

    @ApiProperty({ enum: locale.enumValues, enumName: 'Locale' })
    locale: Locale;

    @ApiProperty()
    createdAt: Date;

    @ApiProperty()
    serverTime: Date;
}
