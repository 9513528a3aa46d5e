import { plainToInstance, Type } from 'class-transformer';
import {
    IsEmail,
    IsIn,
    IsInt,
    IsNotEmpty,
    IsOptional,
    IsUrl,
    Matches,
    Max,
    Min,
    validateSync,
} from 'class-validator';
import {
    IsValidString,
    NormalizeString,
} from '../validation/property.decorators.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function IsUrlWithScheme(...schemes: string[]): PropertyDecorator {
    const prefixes = schemes.map((scheme) => `${scheme}://`);
    return IsValidString(
        (input) =>
            URL.canParse(input) &&
            prefixes.some((prefix) => input.startsWith(prefix)),
        `$property must be a URL that starts with ${prefixes.join(' or ')}`,
    );
}

export class DatabaseSettings {
    @IsUrlWithScheme('postgres', 'postgresql')
    DATABASE_URL: string;
}

/** The environment variables of the server. See docs/operations.md. */
export class Settings extends DatabaseSettings {
    @Type(() => Number)
    @IsInt()
    @Min(2)
    DATABASE_POOL_SIZE: number = 10;

    @IsNotEmpty()
    HOST: string = '0.0.0.0';

    @Type(() => Number)
    @IsInt()
    @Min(0)
    @Max(65535)
    PORT: number = 3000;

    @NormalizeString((url) => url.replace(/\/$/, ''))
    @IsUrlWithScheme('https', 'http')
    PUBLIC_URL: string;

    @Type(() => Number)
    @IsInt()
    @Min(0)
    TRUSTED_PROXY_COUNT: number = 0;

    @Type(() => Number)
    @IsInt()
    @Min(1)
    SIGN_IN_RATE_LIMIT: number = 60;

    @IsIn(LOG_LEVELS)
    LOG_LEVEL: (typeof LOG_LEVELS)[number] = 'info';

    @IsUrlWithScheme('smtps', 'smtp')
    SMTP_URL: string;

    @IsEmail({ require_tld: false })
    SMS_FROM: string;

    @Matches(/^[\w.+-]*\{number\}[\w.+-]*@[\w.-]+$/, {
        message:
            '$property must be an address such as {number}@sms.example.com',
    })
    SMS_RECIPIENT_TEMPLATE: string;

    @Type(() => Number)
    @Min(0)
    @Max(3600)
    SMS_RETRY_DELAY_SECONDS: number = 60;

    @IsOptional()
    @IsUrl(
        {
            protocols: ['https', 'http'],
            require_protocol: true,
            require_tld: false,
            allow_underscores: true,
            disallow_auth: true,
        },
        { message: '$property must be an http(s) URL without credentials' },
    )
    PUSH_GATEWAY_URL?: string;

    @IsOptional()
    PUSH_GATEWAY_TOKEN?: string;

    @IsNotEmpty()
    GOOGLE_IOS_CLIENT_ID: string;

    @IsNotEmpty()
    GOOGLE_WEB_CLIENT_ID: string;

    @IsNotEmpty()
    GOOGLE_WEB_CLIENT_SECRET: string;

    @IsNotEmpty()
    APPLE_BUNDLE_ID: string;

    @IsNotEmpty()
    APPLE_SERVICES_ID: string;

    @IsNotEmpty()
    APPLE_TEAM_ID: string;

    @IsNotEmpty()
    APPLE_KEY_ID: string;

    @NormalizeString((pem) => pem.replaceAll('\\n', '\n').trim())
    @Matches(/^-----BEGIN PRIVATE KEY-----/, {
        message: '$property must be the PEM contents of a .p8 file',
    })
    APPLE_PRIVATE_KEY: string;

    @Matches(/^[0-9a-f]{64}$/i, {
        message: '$property must be 64 hexadecimal digits',
    })
    TOKEN_ENCRYPTION_KEY: string;
}

/** Throws an error that names every missing or invalid setting, but no value. */
export function parseSettings<T extends object>(
    settingsClass: new () => T,
    environment: NodeJS.ProcessEnv,
): T {
    const nonEmptyEntries = Object.entries(environment).filter(
        ([, value]) => value,
    );
    const settings = plainToInstance(
        settingsClass,
        Object.fromEntries(nonEmptyEntries),
    );
    const messages = validateSync(settings, {
        whitelist: true,
        stopAtFirstError: true,
    }).flatMap((error) =>
        error.value === undefined
            ? `${error.property} is required`
            : Object.values(error.constraints ?? {}),
    );
    if (messages.length > 0) {
        throw new Error(['Invalid settings:', ...messages].join('\n  '));
    }
    return settings;
}
