import { create, type AxiosError, type AxiosRequestConfig } from 'axios';
import { useAuthStore } from '../stores/auth-store';
import { ApiError } from './api-error';
import type { ErrorDto } from './generated/client';

// Short enough to finish within the time that a background task is given.
const REQUEST_TIMEOUT_MS = 8000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let unauthorizedHandler: (() => Promise<void>) | undefined;

export function configureHttpClient(
    apiUrl: string,
    onUnauthorized: () => Promise<void>,
): void {
    httpClient.defaults.baseURL = apiUrl;
    unauthorizedHandler = onUnauthorized;
}

/** Sends a request of the generated client. Rejects with an ApiError. */
export async function sendRequest<Body>(
    config: AxiosRequestConfig,
): Promise<Body> {
    const { session } = useAuthStore.getState();
    const isSessionCurrent = (): boolean =>
        useAuthStore.getState().session === session;
    const headers = {
        ...config.headers,
        ...(session && { Authorization: `Bearer ${session.sessionToken}` }),
    };

    const response = await httpClient
        .request<Body>({ ...config, headers })
        .catch(async (error: AxiosError<ErrorDto>) => {
            const status = error.response?.status;
            if (status === 401 && session && isSessionCurrent()) {
                await unauthorizedHandler?.();
            }
            throw new ApiError(error.message, status, error.response?.data);
        });

    // One account's response must not reach the next account's cache.
    if (!isSessionCurrent()) {
        throw new ApiError(`session changed during the ${config.url} request`);
    }
    // A Wi-Fi login page answers any request with a 200 and its own HTML.
    if (response.status !== 204 && typeof response.data !== 'object') {
        throw new ApiError(`response body of ${config.url} is not JSON`);
    }
    return response.data;
}
