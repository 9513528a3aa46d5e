import { sql } from 'drizzle-orm';
import {
    bigserial,
    index,
    pgTable,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { alertKind } from './enums.js';
import { userReference } from './users.js';

export const alerts = pgTable(
    'alerts',
    {
        id: uuid().primaryKey().defaultRandom(),
        sequenceNumber: bigserial({ mode: 'number' }),
        ...userReference,
        kind: alertKind().notNull(),
        openedAt: timestamptz().notNull(),
        resolvedAt: timestamptz(),
    },
    (table) => [
        index('alerts_user_id_index').on(table.userId, table.sequenceNumber),
        uniqueIndex('alerts_open_unique')
            .on(table.userId)
            .where(sql`${table.resolvedAt} is null`),
    ],
);
export type Alert = typeof alerts.$inferSelect;
