import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.js';
import { checkIns } from '../database/schema/index.js';

@Injectable()
export class CheckInsRepository {
    /** Returns false when the user already has a check-in with this id. */
    async insertIfNew(
        tx: Transaction,
        checkIn: typeof checkIns.$inferInsert,
    ): Promise<boolean> {
        const { rowCount } = await tx
            .insert(checkIns)
            .values(checkIn)
            .onConflictDoNothing();
        return rowCount === 1;
    }
}
