import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { type Relative, relatives } from '../database/schema/index.js';

@Injectable()
export class RelativesRepository {
    findById(
        tx: Transaction,
        userId: string,
        id: string,
    ): Promise<Relative | undefined> {
        return tx.query.relatives.findFirst({
            where: and(eq(relatives.id, id), eq(relatives.userId, userId)),
        });
    }

    findByUserId(tx: Transaction, userId: string): Promise<Relative[]> {
        return this.findByUserIds(tx, [userId]);
    }

    /** Oldest first. */
    findByUserIds(tx: Transaction, userIds: string[]): Promise<Relative[]> {
        return tx
            .select()
            .from(relatives)
            .where(inArray(relatives.userId, userIds))
            .orderBy(relatives.sequenceNumber);
    }

    async insert(
        tx: Transaction,
        row: typeof relatives.$inferInsert,
    ): Promise<Relative> {
        const [relative] = await tx.insert(relatives).values(row).returning();
        return relative;
    }

    async update(
        tx: Transaction,
        id: string,
        changes: Partial<Relative>,
    ): Promise<Relative> {
        const [relative] = await tx
            .update(relatives)
            .set(changes)
            .where(eq(relatives.id, id))
            .returning();
        return relative;
    }

    async delete(tx: Transaction, id: string): Promise<void> {
        await tx.delete(relatives).where(eq(relatives.id, id));
    }
}
