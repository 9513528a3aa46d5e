import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '../input-rules/invite-code.js';

// Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export function generateInviteCode(): string {
    return Array.from(
        { length: INVITE_CODE_LENGTH },
        () => ALPHABET[randomInt(ALPHABET.length)],
    ).join('');
}
