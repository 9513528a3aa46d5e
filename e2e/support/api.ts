import { API_URL } from './environment';

/** Sends a JSON request to the dev server. Throws unless it succeeds. */
export async function sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
    sessionToken?: string,
): Promise<Result> {
    const response = await fetch(`${API_URL}${path}`, {
        method,
        headers: {
            'content-type': 'application/json',
            ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        },
        body: JSON.stringify(body),
    });
    if (!response.ok) {
        throw new Error(
            `${method} ${path} returned ${response.status}: ${await response.text()}`,
        );
    }
    return response.json();
}
