import type {
    GroupDto,
    InviteDto,
    RelativeDto,
    SessionDto,
    UpdateUserDto,
    UserDto,
} from '@/src/api/generated/client';
import { expect } from '@playwright/test';
import assert from 'node:assert';
import { randomInt, randomUUID } from 'node:crypto';
import { sendRequest } from './api';
import { advanceClock } from './clock';

export interface Contact {
    name: string;
    /** As a user types it: 010-1234-5678. */
    phone: string;
}

export const DEFAULT_PROFILE: Contact = {
    name: 'Sunja',
    phone: '010-9876-1234',
};

/** Returns a contact with a random number, so that tests share no texts. */
export function buildContact(name: string): Contact {
    return {
        name,
        phone: `010-${randomInt(2000, 5000)}-${randomInt(1000, 10_000)}`,
    };
}

/** An account's own API session, for arranging state outside the browser. */
export class Account {
    private constructor(
        readonly login: string,
        private readonly session: SessionDto,
    ) {}

    /** The server creates the account at the first sign-in with `login`. */
    static async signIn(login: string): Promise<Account> {
        const credential = await sendRequest<object>('POST', '/dev/id-token', {
            provider: 'google',
            subject: login,
        });
        const session = await sendRequest<SessionDto>('POST', '/auth/google', {
            ...credential,
            platform: 'android',
        });
        return new Account(login, session);
    }

    static async createWithProfile(profile: Contact): Promise<Account> {
        const account = await Account.signIn(randomUUID());
        await account.updateUser(profile);
        return account;
    }

    getUser(): Promise<UserDto> {
        return this.sendRequest('GET', '/me');
    }

    async updateUser(changes: UpdateUserDto): Promise<void> {
        await this.sendRequest('PATCH', '/me', changes);
    }

    async getLastCheckInTime(): Promise<string> {
        const { lastCheckInAt } = await this.getUser();
        assert(lastCheckInAt, `lastCheckInAt is null for login ${this.login}`);
        return lastCheckInAt;
    }

    /** Returns the time that the server recorded. */
    async checkIn(): Promise<string> {
        await this.sendRequest('POST', '/checkins', {
            deviceId: this.session.deviceId,
            source: 'button',
        });
        return this.getLastCheckInTime();
    }

    /**
     * Checks in, then lets the default cycle and its grace period pass. Returns
     * the time of that check-in once the alert's texts have been sent.
     */
    async missCheckIn(): Promise<string> {
        const lastCheckInAt = await this.checkIn();
        await advanceClock({ hours: 6, minutes: 30 });
        await this.waitForSmsDelivery();
        return lastCheckInAt;
    }

    /** Resolves once the relative's intro has been sent. */
    async addRelative(name: string): Promise<Contact> {
        const contact = buildContact(name);
        await this.sendRequest('POST', '/relatives', {
            ...contact,
            relation: 'family',
        });
        await this.waitForSmsDelivery();
        return contact;
    }

    listRelatives(): Promise<RelativeDto[]> {
        return this.sendRequest('GET', '/relatives');
    }

    async waitForSmsDelivery(): Promise<void> {
        await expect.poll(() => this.listSmsStatuses()).not.toContain('queued');
    }

    /** Creates the group `name` and returns an invite code for it. */
    async createGroupInvite(name: string): Promise<string> {
        const group = await this.sendRequest<GroupDto>('POST', '/groups', {
            name,
        });
        const invite = await this.sendRequest<InviteDto>('POST', '/invites', {
            groupId: group.id,
        });
        return invite.code;
    }

    async joinGroup(code: string, displayName: string): Promise<void> {
        await this.sendRequest('POST', '/memberships', { code, displayName });
    }

    private async listSmsStatuses(): Promise<(string | undefined)[]> {
        const relatives = await this.listRelatives();
        return relatives.map(({ lastSms }) => lastSms?.status);
    }

    private sendRequest<Result>(
        method: string,
        path: string,
        body?: object,
    ): Promise<Result> {
        return sendRequest(method, path, body, this.session.sessionToken);
    }
}
