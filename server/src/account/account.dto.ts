import { ApiProperty, PartialType } from '@nestjs/swagger';
import { IsIn, IsInt, Max, Min } from 'class-validator';
import {
    type Locale,
    locale,
    type Theme,
    theme,
} from '../database/schema/index.js';
import { MAX_CYCLE_HOURS, MIN_CYCLE_HOURS } from '../input-rules/limits.js';
import {
    MobileNumberProperty,
    NameProperty,
} from '../validation/property.decorators.js';

class EditableUserFields {
    @NameProperty()
    name: string;

    @MobileNumberProperty()
    phone: string;

    @ApiProperty({
        type: 'integer',
        minimum: MIN_CYCLE_HOURS,
        maximum: MAX_CYCLE_HOURS,
    })
    @IsInt()
    @Min(MIN_CYCLE_HOURS)
    @Max(MAX_CYCLE_HOURS)
    cycleHours: number;

    @ApiProperty({ enum: theme.enumValues, enumName: 'Theme' })
    @IsIn(theme.enumValues)
    theme: Theme;

    @ApiProperty({ enum: locale.enumValues, enumName: 'Locale' })
    @IsIn(locale.enumValues)
    locale: Locale;
}

export class UpdateUserDto extends PartialType(EditableUserFields, {
    skipNullProperties: false,
}) {}
