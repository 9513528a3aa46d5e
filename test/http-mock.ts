import type { ErrorDto, UserDto } from '@/src/api/generated/client';
import { httpClient } from '@/src/api/http-client';
import type { User } from '@/src/features/user/user-cache';
import { AxiosError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { runAndFlush } from './clock';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
type Response = [status: number, body?: unknown];

interface RecordedRequest {
    route: string;
    body: Record<string, unknown> | undefined;
    authorization: unknown;
    sentAtMs: number;
}

export const WIFI_LOGIN_PAGE = '<html><body>Accept the terms</body></html>';

const responders = new Map<string, () => Response>();
const responseDelays = new Map<string, Promise<void>>();
let requests: RecordedRequest[] = [];
let unmockedRoutes: string[] = [];
let abortCallbacks: (() => void)[] = [];
let isNetworkAvailable = true;
let serverClockOffsetMs = 0;

function waitForRelease(
    delay: Promise<void>,
    timeoutMs?: number,
): Promise<void> {
    return new Promise((resolve, reject) => {
        const abortRequest = () => reject(new AxiosError('timeout exceeded'));
        abortCallbacks.push(abortRequest);
        if (timeoutMs) {
            setTimeout(abortRequest, timeoutMs);
        }
        void delay.then(resolve);
    });
}

async function handleRequest(config: AxiosRequestConfig): Promise<Response> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    requests.push({
        route,
        body: config.data && JSON.parse(config.data),
        authorization: config.headers?.Authorization,
        sentAtMs: Date.now(),
    });
    if (!isNetworkAvailable) {
        throw new AxiosError('Network Error');
    }
    const response = responders.get(route)?.();
    if (!response) {
        unmockedRoutes.push(route);
        return [501];
    }
    const delay = responseDelays.get(route);
    if (delay) {
        responseDelays.delete(route);
        await waitForRelease(delay, config.timeout);
    }
    return response;
}

new MockAdapter(httpClient).onAny().reply(handleRequest);

export function resetHttpMock(): void {
    responders.clear();
    responseDelays.clear();
    requests = [];
    unmockedRoutes = [];
    abortCallbacks = [];
    isNetworkAvailable = true;
    serverClockOffsetMs = 0;
}

/** Answers 200, or 204 without a `body`. */
export function mockResponse(route: Route, body?: unknown): void {
    responders.set(route, () => (body === undefined ? [204, ''] : [200, body]));
}

export function mockErrorResponse(
    route: Route,
    status: number,
    body: Partial<ErrorDto> = {},
): void {
    responders.set(route, () => [status, body]);
}

/** Once `route` has answered with `user`, GET /me does so too. */
export function mockUserResponse(route: Route, user: User): void {
    responders.set(route, () => {
        mockUserResponse('GET /me', user);
        const serverTime = new Date(
            Date.now() + serverClockOffsetMs,
        ).toISOString();
        return [200, { ...user, serverTime } satisfies UserDto];
    });
}

/**
 * Delays the next response of `route` until the returned function is called or
 * the request times out.
 */
export function delayResponse(route: Route): () => Promise<void> {
    const { promise, resolve } = Promise.withResolvers<void>();
    responseDelays.set(route, promise);
    return () => runAndFlush(resolve);
}

export function abortPendingRequests(): void {
    abortCallbacks.forEach((abortRequest) => abortRequest());
}

export function setNetworkAvailable(isAvailable: boolean): void {
    isNetworkAvailable = isAvailable;
}

/** Moves the device clock by `skewMs` and leaves the server clock unchanged. */
export function skewDeviceClock(skewMs: number): void {
    jest.setSystemTime(Date.now() + skewMs);
    serverClockOffsetMs -= skewMs;
}

/** Includes the requests that got no response. */
export function getRequests(route: Route): RecordedRequest[] {
    return requests.filter((request) => request.route === route);
}

export function getRequestBodies(route: Route): RecordedRequest['body'][] {
    return getRequests(route).map(({ body }) => body);
}

export function getUnmockedRoutes(): string[] {
    return unmockedRoutes;
}
