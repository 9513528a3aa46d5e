import { ApiProperty } from '@nestjs/swagger';
import { IsIn, IsOptional } from 'class-validator';
import {
    type DevicePlatform,
    devicePlatform,
} from '../database/schema/index.js';
import { TokenProperty } from '../validation/property.decorators.js';

const MAX_ID_TOKEN_LENGTH = 8192;
const MAX_PARAMETER_LENGTH = 2048;

export class SignInDto {
    @TokenProperty(MAX_ID_TOKEN_LENGTH)
    idToken: string;

    @TokenProperty(MAX_PARAMETER_LENGTH, {
        description:
            "The value whose lowercase hex SHA-256 is the ID token's nonce claim.",
    })
    nonce: string;

    @ApiProperty({
        enum: devicePlatform.enumValues,
        enumName: 'DevicePlatform',
    })
    @IsIn(devicePlatform.enumValues)
    platform: DevicePlatform;
}

export class AppleSignInDto extends SignInDto {
    @TokenProperty(MAX_PARAMETER_LENGTH, {
        required: false,
        description:
            "Lets the server revoke Apple's token when the account is deleted.",
    })
    @IsOptional()
    authorizationCode?: string;
}

export class SessionDto {
    @ApiProperty()
    sessionToken: string;

    @ApiProperty({ format: 'uuid' })
    deviceId: string;
}

export class ExchangeGoogleCodeDto {
    @TokenProperty(MAX_PARAMETER_LENGTH)
    code: string;

    @TokenProperty(MAX_PARAMETER_LENGTH)
    codeVerifier: string;
}

export class IdTokenDto {
    @ApiProperty()
    idToken: string;
}

export class CallbackDto {
    @TokenProperty(MAX_PARAMETER_LENGTH, { required: false })
    @IsOptional()
    code?: string;

    @TokenProperty(MAX_PARAMETER_LENGTH, { required: false })
    @IsOptional()
    state?: string;

    @TokenProperty(MAX_PARAMETER_LENGTH, { required: false })
    @IsOptional()
    error?: string;
}

export class AppleCallbackDto extends CallbackDto {
    @TokenProperty(MAX_ID_TOKEN_LENGTH, { required: false })
    @IsOptional()
    id_token?: string;
}
