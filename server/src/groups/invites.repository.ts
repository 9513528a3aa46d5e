import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import {
    groups,
    type Invite,
    invites,
    memberships,
} from '../database/schema/index.js';

export interface InviteDetails extends Invite {
    groupName: string;
    inviterName: string;
}

@Injectable()
export class InvitesRepository {
    /** Returns false when the code is already taken. */
    async insertIfNew(
        tx: Transaction,
        row: typeof invites.$inferInsert,
    ): Promise<boolean> {
        const { rowCount } = await tx
            .insert(invites)
            .values(row)
            .onConflictDoNothing();
        return rowCount === 1;
    }

    /** Locks the group and then the invite, in the order of group deletion. */
    async findAndLock(
        tx: Transaction,
        code: string,
    ): Promise<InviteDetails | undefined> {
        const rows = await tx
            .select({
                ...getTableColumns(invites),
                groupName: groups.name,
                inviterName: memberships.displayName,
            })
            .from(groups)
            .innerJoin(invites, eq(invites.groupId, groups.id))
            .innerJoin(
                memberships,
                and(
                    eq(memberships.groupId, groups.id),
                    eq(memberships.userId, invites.inviterId),
                ),
            )
            .where(eq(invites.code, code))
            .for('update', { of: [groups, invites] });
        return rows.at(0);
    }

    async markUsed(tx: Transaction, code: string): Promise<void> {
        await tx
            .update(invites)
            .set({ isUsed: true })
            .where(eq(invites.code, code));
    }
}
