import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import {
    bindParameter,
    definePreparedQuery,
} from '../database/prepared-query.js';
import {
    alerts,
    relatives,
    type SmsLog,
    smsLogs,
    type User,
    users,
} from '../database/schema/index.js';

export interface SmsDelivery {
    log: SmsLog;
    sender: Pick<User, 'name' | 'phone' | 'locale'>;
    recipientPhone: string;
    /** When the sender's open emergency began, if there is one. */
    emergencyOpenedAt: Date | null;
}

const getMarkSentQuery = definePreparedQuery((db) =>
    db
        .update(smsLogs)
        .set({
            status: 'sent',
            sentAt: bindParameter('sentAt'),
            attempts: bindParameter('attempts'),
        })
        .where(eq(smsLogs.id, bindParameter('id')))
        .prepare('mark_sms_sent'),
);

const getDeliveryQuery = definePreparedQuery((db) =>
    db
        .select({
            log: smsLogs,
            sender: {
                name: users.name,
                phone: users.phone,
                locale: users.locale,
            },
            recipientPhone: relatives.phone,
            emergencyOpenedAt: alerts.openedAt,
        })
        .from(smsLogs)
        .innerJoin(users, eq(users.id, smsLogs.userId))
        .innerJoin(relatives, eq(relatives.id, smsLogs.relativeId))
        .leftJoin(
            alerts,
            and(
                eq(alerts.userId, users.id),
                eq(alerts.kind, 'emergency'),
                isNull(alerts.resolvedAt),
            ),
        )
        .where(
            and(
                eq(smsLogs.id, bindParameter('id')),
                eq(smsLogs.phoneVersion, relatives.phoneVersion),
            ),
        )
        .prepare('find_sms_delivery'),
);

/** The queries of one delivery attempt. */
@Injectable()
export class SmsDeliveryRepository {
    constructor(private readonly db: Database) {}

    async findDelivery(id: string): Promise<SmsDelivery | undefined> {
        const rows = await getDeliveryQuery(this.db).execute({ id });
        return rows.at(0);
    }

    /** Overwrites `cancelled`, because a text in flight cannot be recalled. */
    async markSent(log: SmsLog, sentAt: Date): Promise<void> {
        await getMarkSentQuery(this.db).execute({
            id: log.id,
            sentAt,
            attempts: log.attempts + 1,
        });
    }

    async markIntroSent(log: SmsLog, introSentAt: Date): Promise<void> {
        await this.db
            .update(relatives)
            .set({ introSentAt })
            .from(smsLogs)
            .where(
                and(
                    eq(smsLogs.id, log.id),
                    eq(relatives.id, smsLogs.relativeId),
                    eq(relatives.phoneVersion, smsLogs.phoneVersion),
                ),
            );
    }

    /** Returns undefined when the text was cancelled or deleted meanwhile. */
    async updateQueued(
        tx: Transaction,
        id: string,
        changes: Partial<SmsLog>,
    ): Promise<SmsLog | undefined> {
        const rows = await tx
            .update(smsLogs)
            .set(changes)
            .where(and(eq(smsLogs.id, id), eq(smsLogs.status, 'queued')))
            .returning();
        return rows.at(0);
    }
}
