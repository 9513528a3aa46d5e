import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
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

/** The queries of one delivery attempt. */
@Injectable()
export class SmsDeliveryRepository {
    // Prepared, because a burst of alerts runs it once per text.
    private readonly deliveryQuery;

    constructor(private readonly db: Database) {
        this.deliveryQuery = db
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
                    eq(smsLogs.id, sql.placeholder('id')),
                    eq(smsLogs.phoneVersion, relatives.phoneVersion),
                ),
            )
            .prepare('find_sms_delivery');
    }

    async findDelivery(id: string): Promise<SmsDelivery | undefined> {
        const rows = await this.deliveryQuery.execute({ id });
        return rows.at(0);
    }

    /** Overwrites `cancelled`, because a text in flight cannot be recalled. */
    async markSent(log: SmsLog, sentAt: Date): Promise<void> {
        await this.db
            .update(smsLogs)
            .set({ status: 'sent', sentAt, attempts: log.attempts + 1 })
            .where(eq(smsLogs.id, log.id));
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
