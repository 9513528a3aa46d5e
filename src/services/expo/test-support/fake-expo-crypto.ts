// Replaces expo-crypto, whose bundled native mock returns empty digests and
// takes precedence over installNativeModule.

import { createHash } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

export const { CryptoDigestAlgorithm, CryptoEncoding } =
    jest.requireActual('expo-crypto');

export async function digestStringAsync(
    algorithm: string,
    data: string,
    options: { encoding: 'hex' | 'base64' } = { encoding: 'hex' },
): Promise<string> {
    return createHash(algorithm).update(data).digest(options.encoding);
}
