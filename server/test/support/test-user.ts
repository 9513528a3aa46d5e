import type supertest from 'supertest';
import type { SessionDto } from '../../src/auth/auth.dto.js';
import type { GroupDetailDto } from '../../src/groups/group.dto.js';
import type { MembershipDto } from '../../src/groups/membership.dto.js';
import type { RelativeDto } from '../../src/relatives/relative.dto.js';
import type { UserDto } from '../../src/users/user.dto.js';
import { buildRelative } from './fixtures.js';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** One signed-in device. Every method but `request` expects success. */
export class TestUser {
    constructor(
        private readonly api: supertest.Agent,
        readonly session: SessionDto,
    ) {}

    request(method: Method, path: string, body?: object): supertest.Test {
        return this.api[method](path)
            .auth(this.session.sessionToken, { type: 'bearer' })
            .send(body);
    }

    async requestBody<Body>(
        method: Method,
        path: string,
        body?: object,
    ): Promise<Body> {
        const response = await this.request(method, path, body);
        if (!response.ok) {
            throw new Error(`${method} ${path} failed: ${response.text}`);
        }
        return response.body;
    }

    getMe(): Promise<UserDto> {
        return this.requestBody('get', '/me');
    }

    updateMe(fields: object): Promise<UserDto> {
        return this.requestBody('patch', '/me', fields);
    }

    checkIn(overrides: object = {}): Promise<UserDto> {
        return this.requestBody('post', '/checkins', {
            deviceId: this.session.deviceId,
            source: 'button',
            ...overrides,
        });
    }

    setPushToken(pushToken: string | null): Promise<void> {
        return this.requestBody('patch', `/devices/${this.session.deviceId}`, {
            pushToken,
        });
    }

    setSleepHours(sleepHours: object): Promise<UserDto> {
        return this.requestBody('put', '/me/sleep-hours', sleepHours);
    }

    pauseUntil(resumeAt: string | null): Promise<UserDto> {
        return this.requestBody('put', '/me/pause', { resumeAt });
    }

    openEmergency(): Promise<UserDto> {
        return this.requestBody('post', '/alerts');
    }

    addRelative(phone: string): Promise<RelativeDto> {
        return this.requestBody('post', '/relatives', buildRelative({ phone }));
    }

    updateRelative(id: string, fields: object): Promise<RelativeDto> {
        return this.requestBody('patch', `/relatives/${id}`, fields);
    }

    deleteRelative(id: string): Promise<void> {
        return this.requestBody('delete', `/relatives/${id}`);
    }

    listRelatives(): Promise<RelativeDto[]> {
        return this.requestBody('get', '/relatives');
    }

    createGroup(name = 'Mapo care'): Promise<GroupDetailDto> {
        return this.requestBody('post', '/groups', { name });
    }

    getGroup(id: string): Promise<GroupDetailDto> {
        return this.requestBody('get', `/groups/${id}`);
    }

    async createInviteCode(groupId: string): Promise<string> {
        const { code } = await this.requestBody<{ code: string }>(
            'post',
            '/invites',
            { groupId },
        );
        return code;
    }

    joinGroup(code: string, displayName = 'Grandma'): Promise<MembershipDto> {
        return this.requestBody('post', '/memberships', { code, displayName });
    }
}
