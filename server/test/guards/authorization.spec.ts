import { randomUUID } from 'node:crypto';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { FIRST_PHONE } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import type { Method } from '../support/test-user.js';

const ID_ROUTES: [Method, string][] = [
    ['patch', '/devices/{id}'],
    ['delete', '/devices/{id}'],
    ['post', '/alerts/{id}/resolution-sms'],
    ['get', '/groups/{id}'],
    ['patch', '/groups/{id}'],
    ['delete', '/groups/{id}'],
    ['patch', '/memberships/{id}'],
    ['delete', '/memberships/{id}'],
    ['patch', '/relatives/{id}'],
    ['delete', '/relatives/{id}'],
    ['post', '/relatives/{id}/resend-intro'],
];
const VALID_BODY = { name: 'Other', displayName: 'Other', pushToken: 'other' };

const server = setUpTestServer();

function listRoutes() {
    const { paths } = SwaggerModule.createDocument(
        server.app,
        new DocumentBuilder().build(),
    );
    return Object.entries(paths).flatMap(([path, operations]) =>
        Object.keys(operations).map(
            (method) => [method as Method, path] as const,
        ),
    );
}

describe('authentication', () => {
    it('is required by every route but sign-in and health', async () => {
        const publicPaths = [];
        for (const [method, path] of listRoutes()) {
            const response = await server.api[method](
                path.replace(/{\w+}/, randomUUID()),
            );
            if (response.status !== 401) {
                publicPaths.push(path);
            }
        }

        expect(publicPaths.toSorted()).toEqual([
            '/auth/apple',
            '/auth/apple/callback',
            '/auth/google',
            '/auth/google/callback',
            '/auth/google/token',
            '/health',
        ]);
    });

    it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
        'refuses the Authorization header %j',
        async (header) => {
            expectError(
                await server.api.get('/me').set('authorization', header),
                401,
                'UNAUTHORIZED',
            );
        },
    );
});

describe('a route with an id', () => {
    it('is listed in ID_ROUTES', () => {
        expect(
            new Set(listRoutes().filter(([, path]) => path.includes('{id}'))),
        ).toEqual(new Set(ID_ROUTES));
    });

    it.each(ID_ROUTES)(
        '%s %s returns 400 for an id that is no UUID',
        async (method, path) => {
            const user = await server.signIn();

            expectError(
                await user.request(
                    method,
                    path.replace('{id}', '1%00'),
                    VALID_BODY,
                ),
                400,
                'VALIDATION_FAILED',
            );
        },
    );
});

describe("another user's record", () => {
    let idByResource: Record<string, string | undefined>;

    beforeEach(async () => {
        const owner = await server.createUser([FIRST_PHONE]);
        const group = await owner.createGroup();
        idByResource = {
            devices: owner.session.deviceId,
            alerts: (await owner.openEmergency()).lastAlert?.id,
            relatives: (await owner.listRelatives())[0].id,
            groups: group.id,
            memberships: group.membership.id,
        };
    });

    it.each<[Method, string]>([
        ...ID_ROUTES,
        ['post', '/checkins'],
        ['post', '/invites'],
    ])('is a 404 for %s %s', async (method, path) => {
        const user = await server.createUser();
        const id = String(idByResource[path.split('/')[1]]);
        const body = {
            ...VALID_BODY,
            source: 'button',
            deviceId: idByResource.devices,
            groupId: idByResource.groups,
        };

        expectError(
            await user.request(method, path.replace('{id}', id), body),
            404,
            'NOT_FOUND',
        );
    });

    it.each(['/relatives', '/groups'])('is absent from %s', async (path) => {
        const user = await server.createUser();

        expect(await user.requestBody('get', path)).toEqual([]);
    });

    it('is absent from /me', async () => {
        const user = await server.signIn();

        expect(await user.getMe()).toMatchObject({
            name: null,
            status: 'paused',
            lastAlert: null,
        });
    });
});
