import { Injectable } from '@nestjs/common';
import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import {
    bindParameter,
    definePreparedQuery,
} from '../database/prepared-query.js';
import { checkIns, users } from '../database/schema/index.js';
import type { TimerState } from '../deadlines/timer-state.js';

type CheckIn = typeof checkIns.$inferSelect;

const getInsertQuery = definePreparedQuery((db) =>
    db
        .insert(checkIns)
        .values({
            id: bindParameter('id'),
            userId: bindParameter('userId'),
            deviceId: bindParameter('deviceId'),
            source: bindParameter('source'),
            at: bindParameter('at'),
        })
        .onConflictDoNothing()
        .prepare('insert_check_in'),
);

const TIMER_PARAMETERS: Record<keyof TimerState, SQL> = {
    status: bindParameter('status'),
    cycleStartedAt: bindParameter('cycleStartedAt'),
    deadlineAt: bindParameter('deadlineAt'),
    alertAt: bindParameter('alertAt'),
    remindersSent: bindParameter('remindersSent'),
    pendingNotifications: bindParameter('pendingNotifications'),
    nextEventAt: bindParameter('nextEventAt'),
};

const getUpdateUserQuery = definePreparedQuery((db) =>
    db
        .update(users)
        .set({ ...TIMER_PARAMETERS, lastCheckInAt: bindParameter('at') })
        .where(eq(users.id, bindParameter('userId')))
        .prepare('update_user_after_check_in'),
);

@Injectable()
export class CheckInsRepository {
    /** Returns false when the user already has a check-in with this id. */
    async insertIfNew(tx: Transaction, checkIn: CheckIn): Promise<boolean> {
        const { rowCount } = await getInsertQuery(tx).execute(checkIn);
        return rowCount === 1;
    }

    async updateUser(
        tx: Transaction,
        { userId, at }: CheckIn,
        timer: TimerState,
    ): Promise<void> {
        await getUpdateUserQuery(tx).execute({
            ...timer,
            pendingNotifications: JSON.stringify(timer.pendingNotifications),
            userId,
            at,
        });
    }
}
