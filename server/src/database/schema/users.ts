import { sql } from 'drizzle-orm';
import {
    index,
    jsonb,
    pgTable,
    primaryKey,
    smallint,
    text,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import type { ScheduledNotification } from '../../deadlines/notification.js';
import type { SleepHours } from '../../deadlines/sleep-hours.js';
import { timestamptz } from './columns.js';
import {
    checkInSource,
    devicePlatform,
    identityProvider,
    locale,
    theme,
    userStatus,
} from './enums.js';

const DEFAULT_CYCLE_HOURS = 6;

export const users = pgTable(
    'users',
    {
        id: uuid().primaryKey().defaultRandom(),
        provider: identityProvider().notNull(),
        subject: text().notNull(),
        encryptedAppleToken: text(),
        name: text(),
        phone: text(),
        theme: theme().notNull().default('system'),
        locale: locale().notNull().default('en'),
        cycleHours: smallint().notNull().default(DEFAULT_CYCLE_HOURS),
        sleepHours: jsonb().$type<SleepHours>(),
        status: userStatus().notNull().default('paused'),
        lastCheckInAt: timestamptz(),
        cycleStartedAt: timestamptz(),
        deadlineAt: timestamptz(),
        alertAt: timestamptz(),
        remindersSent: text().array().notNull().default([]),
        pendingNotifications: jsonb()
            .$type<ScheduledNotification[]>()
            .notNull()
            .default([]),
        nextEventAt: timestamptz(),
        createdAt: timestamptz().notNull(),
    },
    (table) => [
        unique('users_identity_unique').on(table.provider, table.subject),
        index('users_next_event_at_index')
            .on(table.nextEventAt)
            .where(sql`${table.nextEventAt} is not null`),
    ],
);
export type User = typeof users.$inferSelect;

/** The column of every table whose rows are deleted with their user. */
export const userReference = {
    userId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
};

export const devices = pgTable(
    'devices',
    {
        id: uuid().primaryKey().defaultRandom(),
        ...userReference,
        sessionTokenHash: text()
            .notNull()
            .unique('devices_session_token_hash_unique'),
        pushToken: text().unique('devices_push_token_unique'),
        platform: devicePlatform().notNull(),
        lastSeenAt: timestamptz().notNull(),
    },
    (table) => [index('devices_user_id_index').on(table.userId)],
);
export type Device = typeof devices.$inferSelect;

export const checkIns = pgTable(
    'check_ins',
    {
        // Chosen by the client, so it is unique only per user.
        id: uuid().notNull().defaultRandom(),
        ...userReference,
        // No foreign key: a check-in outlives its device's sign-out.
        deviceId: uuid().notNull(),
        source: checkInSource().notNull(),
        at: timestamptz().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.id] }),
        index('check_ins_at_index').on(table.at),
    ],
);
