import { Injectable } from '@nestjs/common';
import { eq, lte, min, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import { type User, users } from '../database/schema/index.js';
import { hasCycle, type TimerState, type WithCycle } from './timer-state.js';

@Injectable()
export class DeadlinesRepository {
    constructor(private readonly db: Database) {}

    /** Skips users whom a request or another instance has locked. */
    async claimDueUsers(
        tx: Transaction,
        now: Date,
        limit: number,
    ): Promise<WithCycle<User>[]> {
        const dueUsers = await tx
            .select()
            .from(users)
            .where(lte(users.nextEventAt, now))
            .orderBy(users.nextEventAt)
            .limit(limit)
            .for('update', { skipLocked: true });
        return dueUsers.filter(hasCycle);
    }

    /** Writes, in one statement, the columns that change within a cycle. */
    async updateTimers(
        tx: Transaction,
        updates: { user: User; state: TimerState }[],
    ): Promise<void> {
        const rows = updates.map(({ user, state }) => ({
            id: user.id,
            ...state,
        }));
        await tx
            .update(users)
            .set({
                status: sql`timer."status"`,
                remindersSent: sql`timer."remindersSent"`,
                pendingNotifications: sql`timer."pendingNotifications"`,
                nextEventAt: sql`timer."nextEventAt"`,
            })
            .from(
                sql`jsonb_to_recordset(${JSON.stringify(rows)}) as timer(
                    "id" uuid,
                    "status" user_status,
                    "remindersSent" text[],
                    "pendingNotifications" jsonb,
                    "nextEventAt" timestamptz
                )`,
            )
            .where(eq(users.id, sql`timer."id"`));
    }

    async findEarliestEventTime(): Promise<Date | null> {
        const [{ nextEventAt }] = await this.db
            .select({ nextEventAt: min(users.nextEventAt) })
            .from(users);
        return nextEventAt;
    }
}
