import { sql } from 'drizzle-orm';
import {
    bigserial,
    boolean,
    index,
    integer,
    pgTable,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import { alerts } from './alerts.js';
import { timestamptz } from './columns.js';
import { smsKind, smsStatus } from './enums.js';
import { relatives } from './relatives.js';
import { userReference } from './users.js';

export const smsLogs = pgTable(
    'sms_logs',
    {
        id: uuid().primaryKey().defaultRandom(),
        sequenceNumber: bigserial({ mode: 'number' }),
        ...userReference,
        // The row outlives its relative, because the daily intro limit counts it.
        relativeId: uuid().references(() => relatives.id, {
            onDelete: 'set null',
        }),
        phoneVersion: integer().notNull(),
        alertId: uuid().references(() => alerts.id, { onDelete: 'cascade' }),
        kind: smsKind().notNull(),
        // The time that the text names.
        eventAt: timestamptz().notNull(),
        status: smsStatus().notNull().default('queued'),
        attempts: integer().notNull().default(0),
        // Whether the gateway permanently rejected the last attempt.
        isRejected: boolean().notNull().default(false),
        sentAt: timestamptz(),
        createdAt: timestamptz().notNull(),
    },
    (table) => [
        unique('sms_logs_alert_recipient_unique').on(
            table.alertId,
            table.relativeId,
            table.phoneVersion,
            table.kind,
        ),
        index('sms_logs_user_id_index').on(table.userId),
        index('sms_logs_relative_id_index').on(table.relativeId),
        index('sms_logs_unsent_index')
            .on(table.status, table.createdAt)
            .where(sql`${table.status} in ('queued', 'failed')`),
    ],
);
export type SmsLog = typeof smsLogs.$inferSelect;
