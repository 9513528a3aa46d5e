import { SECOND_MS } from '../common/time.js';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export class ProviderResponseError extends Error {
    constructor(
        url: string,
        readonly statusCode: number,
    ) {
        super(`${url} responded with status ${statusCode}`);
    }
}

/** Posts to an OAuth endpoint, and throws unless the status is 2xx. */
export async function postForm(
    url: string,
    fields: Record<string, string>,
): Promise<Response> {
    const response = await fetch(url, {
        method: 'POST',
        body: new URLSearchParams(fields),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
        await response.body?.cancel();
        throw new ProviderResponseError(url, response.status);
    }
    return response;
}
