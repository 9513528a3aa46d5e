import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNotNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database, type Transaction } from '../database/database.js';
import {
    type Group,
    groups,
    type Membership,
    memberships,
    type User,
    users,
    type UserStatus,
} from '../database/schema/index.js';

/** A group, with the membership of the user who reads it. */
export interface JoinedGroup {
    group: Group;
    membership: Membership;
    ownerName: string;
}

export interface StatusCountRow {
    groupId: string;
    status: UserStatus;
    hasCheckedIn: boolean;
    memberCount: number;
}

/** All that an owner may know of a member. */
export type MemberRow = Pick<Membership, 'id' | 'displayName'> &
    Pick<User, 'status' | 'lastCheckInAt'>;

@Injectable()
export class GroupsRepository {
    constructor(private readonly db: Database) {}

    /** Returns all of the user's groups, or only the one with `groupId`. */
    findJoined(userId: string, groupId?: string): Promise<JoinedGroup[]> {
        const owner = alias(memberships, 'owner');
        return this.db
            .select({
                group: groups,
                membership: memberships,
                ownerName: owner.displayName,
            })
            .from(memberships)
            .innerJoin(groups, eq(groups.id, memberships.groupId))
            .innerJoin(
                owner,
                and(eq(owner.groupId, groups.id), eq(owner.role, 'owner')),
            )
            .where(
                and(
                    eq(memberships.userId, userId),
                    groupId ? eq(groups.id, groupId) : undefined,
                ),
            )
            .orderBy(memberships.role, memberships.joinedAt, groups.id);
    }

    countMembersByStatus(groupIds: string[]): Promise<StatusCountRow[]> {
        const hasCheckedIn = isNotNull(users.lastCheckInAt).mapWith(Boolean);
        return this.db
            .select({
                groupId: memberships.groupId,
                status: users.status,
                hasCheckedIn,
                memberCount: count(),
            })
            .from(memberships)
            .innerJoin(users, eq(users.id, memberships.userId))
            .where(
                and(
                    inArray(memberships.groupId, groupIds),
                    eq(memberships.role, 'member'),
                ),
            )
            .groupBy(memberships.groupId, users.status, hasCheckedIn);
    }

    findMembers(groupId: string): Promise<MemberRow[]> {
        return this.db
            .select({
                id: memberships.id,
                displayName: memberships.displayName,
                status: users.status,
                lastCheckInAt: users.lastCheckInAt,
            })
            .from(memberships)
            .innerJoin(users, eq(users.id, memberships.userId))
            .where(
                and(
                    eq(memberships.groupId, groupId),
                    eq(memberships.role, 'member'),
                ),
            )
            .orderBy(memberships.id);
    }

    countOwned(tx: Transaction, ownerId: string): Promise<number> {
        return tx.$count(groups, eq(groups.ownerId, ownerId));
    }

    async findAndLock(tx: Transaction, id: string): Promise<Group | undefined> {
        const rows = await tx
            .select()
            .from(groups)
            .where(eq(groups.id, id))
            .for('update');
        return rows.at(0);
    }

    async insert(
        tx: Transaction,
        row: typeof groups.$inferInsert,
    ): Promise<Group> {
        const [group] = await tx.insert(groups).values(row).returning();
        return group;
    }

    async rename(tx: Transaction, id: string, name: string): Promise<void> {
        await tx.update(groups).set({ name }).where(eq(groups.id, id));
    }

    async delete(tx: Transaction, id: string): Promise<void> {
        await tx.delete(groups).where(eq(groups.id, id));
    }
}
