import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.js';
import {
    alerts,
    relatives,
    type SmsKind,
    type SmsLog,
    smsLogs,
    users,
} from '../database/schema/index.js';

export type QueuedSms = Pick<SmsLog, 'id' | 'attempts' | 'kind'>;

/** Selects the ids of open alerts' texts that the gateway has yet to accept. */
function selectAwaitingGateway(
    tx: Transaction,
    openedAfter: Date,
    condition: SQL,
): PgSelect {
    return tx
        .select({ id: smsLogs.id })
        .from(smsLogs)
        .innerJoin(users, eq(users.id, smsLogs.userId))
        .innerJoin(alerts, eq(alerts.id, smsLogs.alertId))
        .innerJoin(relatives, eq(relatives.id, smsLogs.relativeId))
        .where(
            and(
                inArray(smsLogs.status, ['queued', 'failed']),
                eq(smsLogs.isRejected, false),
                eq(smsLogs.phoneVersion, relatives.phoneVersion),
                isNull(alerts.resolvedAt),
                gt(alerts.openedAt, openedAfter),
                condition,
            ),
        )
        .$dynamic();
}

@Injectable()
export class SmsRepository {
    insertMany(
        tx: Transaction,
        rows: (typeof smsLogs.$inferInsert)[],
    ): Promise<SmsLog[]> {
        return tx.insert(smsLogs).values(rows).returning();
    }

    /** Oldest first. */
    findByUserId(tx: Transaction, userId: string): Promise<SmsLog[]> {
        return tx
            .select()
            .from(smsLogs)
            .where(eq(smsLogs.userId, userId))
            .orderBy(smsLogs.sequenceNumber);
    }

    findQueued(tx: Transaction): Promise<QueuedSms[]> {
        const { id, attempts, kind } = smsLogs;
        return tx
            .select({ id, attempts, kind })
            .from(smsLogs)
            .where(eq(smsLogs.status, 'queued'));
    }

    cancelByUserIds(
        tx: Transaction,
        userIds: string[],
        kind: SmsKind,
    ): Promise<void> {
        return this.cancelQueued(
            tx,
            inArray(smsLogs.userId, userIds),
            eq(smsLogs.kind, kind),
        );
    }

    cancelByRelativeId(tx: Transaction, relativeId: string): Promise<void> {
        return this.cancelQueued(tx, eq(smsLogs.relativeId, relativeId));
    }

    /** Gives the failed texts of an alert a full set of new attempts. */
    resetFailed(tx: Transaction, alertId: string): Promise<SmsLog[]> {
        return tx
            .update(smsLogs)
            .set({ status: 'queued', attempts: 0 })
            .where(
                and(eq(smsLogs.alertId, alertId), eq(smsLogs.status, 'failed')),
            )
            .returning();
    }

    /** Queues the texts of open alerts that failed through a gateway fault. */
    async requeueGatewayFailures(
        tx: Transaction,
        openedAfter: Date,
    ): Promise<void> {
        const failedLogIds = selectAwaitingGateway(
            tx,
            openedAfter,
            eq(smsLogs.status, 'failed'),
        )
            // Also locks the user, so that a check-in cannot resolve the alert
            // without seeing, and cancelling, the requeued text.
            .for('update', { skipLocked: true });
        await tx
            .update(smsLogs)
            .set({ status: 'queued' })
            .where(inArray(smsLogs.id, failedLogIds));
    }

    countAwaitingGateway(
        tx: Transaction,
        openedAfter: Date,
        createdBefore: Date,
    ): Promise<number> {
        const logIds = selectAwaitingGateway(
            tx,
            openedAfter,
            lt(smsLogs.createdAt, createdBefore),
        );
        return tx.$count(logIds.as('delayed_logs'));
    }

    private async cancelQueued(
        tx: Transaction,
        ...conditions: SQL[]
    ): Promise<void> {
        await tx
            .update(smsLogs)
            .set({ status: 'cancelled' })
            .where(and(eq(smsLogs.status, 'queued'), ...conditions));
    }
}
