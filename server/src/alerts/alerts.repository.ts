import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { alerts } from '../database/schema/index.js';
import type { AlertWithSmsLogs } from './alert.mapper.js';

@Injectable()
export class AlertsRepository {
    async insertMany(
        tx: Transaction,
        rows: (typeof alerts.$inferInsert)[],
    ): Promise<void> {
        await tx.insert(alerts).values(rows);
    }

    findLatest(
        tx: Transaction,
        userId: string,
    ): Promise<AlertWithSmsLogs | undefined> {
        return tx.query.alerts.findFirst({
            where: eq(alerts.userId, userId),
            orderBy: desc(alerts.sequenceNumber),
            with: { smsLogs: true },
        });
    }

    async isOwnedBy(
        tx: Transaction,
        id: string,
        userId: string,
    ): Promise<boolean> {
        const rowCount = await tx.$count(
            alerts,
            and(eq(alerts.id, id), eq(alerts.userId, userId)),
        );
        return rowCount === 1;
    }

    async resolveOpen(
        tx: Transaction,
        userId: string,
        resolvedAt: Date,
    ): Promise<void> {
        await tx
            .update(alerts)
            .set({ resolvedAt })
            .where(and(eq(alerts.userId, userId), isNull(alerts.resolvedAt)));
    }
}
