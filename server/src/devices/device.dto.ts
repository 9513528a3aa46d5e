import { ValidateIf } from 'class-validator';
import { TokenProperty } from '../validation/property.decorators.js';

export class UpdateDeviceDto {
    @TokenProperty(1024, { type: String, nullable: true })
    @ValidateIf((_dto, value) => value !== null)
    pushToken: string | null;
}
