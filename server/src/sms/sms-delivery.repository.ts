import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import {
    bindParameter,
    definePreparedQuery,
} from '../database/prepared-query.js';
import { createRowLoader } from '../database/row-loader.js';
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
                sql`${smsLogs.id} = any(${bindParameter('ids')})`,
                eq(smsLogs.phoneVersion, relatives.phoneVersion),
            ),
        )
        .prepare('find_sms_deliveries'),
);

/** The queries of one delivery attempt. */
@Injectable()
export class SmsDeliveryRepository {
    private readonly deliveryLoader = createRowLoader<SmsDelivery>(
        (ids) => getDeliveryQuery(this.db).execute({ ids }),
        (delivery) => delivery.log.id,
    );

    constructor(private readonly db: Database) {}

    findDelivery(id: string): Promise<SmsDelivery | undefined> {
        return this.deliveryLoader.load(id);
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
