import { hash } from 'node:crypto';

/** Returns the digest in lowercase hexadecimal. */
export function computeSha256(value: string): string {
    return hash('sha256', value, 'hex');
}
