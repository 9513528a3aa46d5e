import { IsIn, IsNumber, Matches, Max, Min } from 'class-validator';
import {
    type IdentityProvider,
    identityProvider,
} from '../src/database/schema/index.js';

const MINUTES_PER_YEAR = 365 * 24 * 60;

export class CreateIdTokenDto {
    @IsIn(identityProvider.enumValues)
    provider: IdentityProvider;

    @Matches(/^\P{C}{1,255}$/u, {
        message: '$property must be 1 to 255 printable characters',
    })
    subject: string;
}

export class AdvanceClockDto {
    @IsNumber()
    @Min(0)
    @Max(MINUTES_PER_YEAR)
    advanceMinutes: number;
}
