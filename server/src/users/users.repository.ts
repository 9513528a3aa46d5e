import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import type {
    AlertWithSmsLogs,
    NamedRelative,
} from '../alerts/alert.mapper.js';
import { Database, type Transaction } from '../database/database.js';
import {
    bindParameter,
    definePreparedQuery,
} from '../database/prepared-query.js';
import {
    alerts,
    relatives,
    type User,
    users,
} from '../database/schema/index.js';

export interface UserOverview extends User {
    relatives: NamedRelative[];
    /** Holds the latest alert only. */
    alerts: AlertWithSmsLogs[];
}

const getOverviewQuery = definePreparedQuery((db) =>
    db.query.users
        .findFirst({
            where: eq(users.id, bindParameter('id')),
            with: {
                relatives: {
                    columns: { id: true, name: true, phoneVersion: true },
                    orderBy: relatives.sequenceNumber,
                },
                alerts: {
                    orderBy: desc(alerts.sequenceNumber),
                    limit: 1,
                    with: { smsLogs: true },
                },
            },
        })
        .prepare('find_user_overview'),
);

const getLockQuery = definePreparedQuery((db) =>
    db
        .select()
        .from(users)
        .where(eq(users.id, bindParameter('id')))
        .for('update')
        .prepare('lock_user'),
);

@Injectable()
export class UsersRepository {
    constructor(private readonly db: Database) {}

    findOverview(id: string): Promise<UserOverview | undefined> {
        return getOverviewQuery(this.db).execute({ id });
    }

    async findAndLock(tx: Transaction, id: string): Promise<User | undefined> {
        const rows = await getLockQuery(tx).execute({ id });
        return rows.at(0);
    }

    async findOrInsert(
        tx: Transaction,
        identity: Pick<User, 'provider' | 'subject' | 'createdAt'>,
    ): Promise<User> {
        const [user] = await tx
            .insert(users)
            .values(identity)
            // Unlike DO NOTHING, this locks and returns the existing row.
            .onConflictDoUpdate({
                target: [users.provider, users.subject],
                set: { subject: identity.subject },
            })
            .returning();
        return user;
    }

    async update(
        tx: Transaction,
        id: string,
        changes: Partial<User>,
    ): Promise<void> {
        await tx.update(users).set(changes).where(eq(users.id, id));
    }

    /** Foreign keys cascade to every record of the user. */
    async delete(tx: Transaction, id: string): Promise<void> {
        await tx.delete(users).where(eq(users.id, id));
    }
}
