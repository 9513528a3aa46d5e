import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import {
    groups,
    type Membership,
    memberships,
} from '../database/schema/index.js';

@Injectable()
export class MembershipsRepository {
    constructor(private readonly db: Database) {}

    async insert(
        tx: Transaction,
        row: typeof memberships.$inferInsert,
    ): Promise<Membership> {
        const [membership] = await tx
            .insert(memberships)
            .values(row)
            .returning();
        return membership;
    }

    async hasMembership(
        tx: Transaction,
        groupId: string,
        userId: string,
    ): Promise<boolean> {
        const rowCount = await tx.$count(
            memberships,
            and(
                eq(memberships.groupId, groupId),
                eq(memberships.userId, userId),
            ),
        );
        return rowCount === 1;
    }

    /** Excludes the owner. */
    countMembers(tx: Transaction, groupId: string): Promise<number> {
        return tx.$count(
            memberships,
            and(
                eq(memberships.groupId, groupId),
                eq(memberships.role, 'member'),
            ),
        );
    }

    /** Finds a membership that is the user's own or is in the user's group. */
    async findVisibleTo(
        userId: string,
        id: string,
    ): Promise<Membership | undefined> {
        const rows = await this.db
            .select(getTableColumns(memberships))
            .from(memberships)
            .innerJoin(groups, eq(groups.id, memberships.groupId))
            .where(
                and(
                    eq(memberships.id, id),
                    or(
                        eq(memberships.userId, userId),
                        eq(groups.ownerId, userId),
                    ),
                ),
            );
        return rows.at(0);
    }

    async setDisplayName(
        userId: string,
        id: string,
        displayName: string,
    ): Promise<Membership | undefined> {
        const rows = await this.db
            .update(memberships)
            .set({ displayName })
            .where(and(eq(memberships.id, id), eq(memberships.userId, userId)))
            .returning();
        return rows.at(0);
    }

    /** Sets the display name in every group that the user owns. */
    async setOwnerName(
        tx: Transaction,
        userId: string,
        displayName: string,
    ): Promise<void> {
        await tx
            .update(memberships)
            .set({ displayName })
            .where(
                and(
                    eq(memberships.userId, userId),
                    eq(memberships.role, 'owner'),
                ),
            );
    }

    async delete(id: string): Promise<void> {
        await this.db.delete(memberships).where(eq(memberships.id, id));
    }
}
