import {
    bigserial,
    integer,
    pgTable,
    text,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { relation } from './enums.js';
import { userReference } from './users.js';

export const relatives = pgTable(
    'relatives',
    {
        id: uuid().primaryKey().defaultRandom(),
        sequenceNumber: bigserial({ mode: 'number' }),
        ...userReference,
        name: text().notNull(),
        relation: relation().notNull(),
        phone: text().notNull(),
        // Incremented when `phone` changes. SMS logs store this instead of the
        // number, so a replaced or deleted number is kept nowhere.
        phoneVersion: integer().notNull().default(1),
        introSentAt: timestamptz(),
        createdAt: timestamptz().notNull(),
    },
    (table) => [unique('relatives_phone_unique').on(table.userId, table.phone)],
);
export type Relative = typeof relatives.$inferSelect;
