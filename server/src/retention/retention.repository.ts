import { Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Database } from '../database/database.js';
import {
    alerts,
    checkIns,
    invites,
    smsLogs,
} from '../database/schema/index.js';

@Injectable()
export class RetentionRepository {
    constructor(private readonly db: Database) {}

    async deleteRecordsBefore(cutoff: Date): Promise<void> {
        await this.db.delete(checkIns).where(lt(checkIns.at, cutoff));
        await this.db.delete(smsLogs).where(lt(smsLogs.createdAt, cutoff));
        await this.db.delete(alerts).where(lt(alerts.resolvedAt, cutoff));
        await this.db.delete(invites).where(lt(invites.expiresAt, cutoff));
    }
}
