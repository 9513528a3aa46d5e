import { Injectable } from '@nestjs/common';
import {
    and,
    eq,
    gt,
    inArray,
    isNull,
    lt,
    notExists,
    or,
    type SQL,
} from 'drizzle-orm';
import { alias, type PgSelect } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.js';
import {
    alerts,
    relatives,
    type SmsKind,
    type SmsLog,
    smsLogs,
    users,
} from '../database/schema/index.js';

const QUEUED_SMS_COLUMNS = {
    id: smsLogs.id,
    attempts: smsLogs.attempts,
    kind: smsLogs.kind,
};

/** What a job needs to know of its text. */
export type QueuedSms = Pick<SmsLog, keyof typeof QUEUED_SMS_COLUMNS>;

/** Selects the ids of open alerts' texts that the gateway has yet to accept. */
function selectAwaitingGateway(
    tx: Transaction,
    openedAfter: Date,
    ...conditions: (SQL | undefined)[]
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
                eq(smsLogs.phoneVersion, relatives.phoneVersion),
                isNull(alerts.resolvedAt),
                gt(alerts.openedAt, openedAfter),
                ...conditions,
            ),
        )
        .$dynamic();
}

@Injectable()
export class SmsRepository {
    insertMany(
        tx: Transaction,
        rows: (typeof smsLogs.$inferInsert)[],
    ): Promise<QueuedSms[]> {
        return tx.insert(smsLogs).values(rows).returning(QUEUED_SMS_COLUMNS);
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
        return tx
            .select(QUEUED_SMS_COLUMNS)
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
    resetFailed(tx: Transaction, alertId: string): Promise<QueuedSms[]> {
        return tx
            .update(smsLogs)
            .set({ status: 'queued', attempts: 0 })
            .where(
                and(eq(smsLogs.alertId, alertId), eq(smsLogs.status, 'failed')),
            )
            .returning(QUEUED_SMS_COLUMNS);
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
            eq(smsLogs.isRejected, false),
        )
            // Also locks the user, so that a check-in cannot resolve the alert
            // without seeing, and cancelling, the requeued text.
            .for('update', { skipLocked: true });
        await tx
            .update(smsLogs)
            .set({ status: 'queued' })
            .where(inArray(smsLogs.id, failedLogIds));
    }

    /**
     * A rejected text counts only if its alert has reached nobody. That tells a
     * gateway that rejects every text from one wrong number among several.
     */
    countAwaitingGateway(
        tx: Transaction,
        openedAfter: Date,
        createdBefore: Date,
    ): Promise<number> {
        const sentLogs = alias(smsLogs, 'sent_logs');
        const sentLogsOfAlert = tx
            .select({ id: sentLogs.id })
            .from(sentLogs)
            .where(
                and(
                    eq(sentLogs.alertId, smsLogs.alertId),
                    eq(sentLogs.status, 'sent'),
                ),
            );
        const logIds = selectAwaitingGateway(
            tx,
            openedAfter,
            lt(smsLogs.createdAt, createdBefore),
            or(eq(smsLogs.isRejected, false), notExists(sentLogsOfAlert)),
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
