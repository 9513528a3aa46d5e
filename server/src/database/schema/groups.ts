import {
    boolean,
    index,
    pgTable,
    text,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { groupRole } from './enums.js';
import { userReference, users } from './users.js';

export const groups = pgTable(
    'groups',
    {
        id: uuid().primaryKey().defaultRandom(),
        name: text().notNull(),
        ownerId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        createdAt: timestamptz().notNull(),
    },
    (table) => [index('groups_owner_id_index').on(table.ownerId)],
);
export type Group = typeof groups.$inferSelect;

const groupReference = {
    groupId: uuid()
        .notNull()
        .references(() => groups.id, { onDelete: 'cascade' }),
};

export const memberships = pgTable(
    'memberships',
    {
        id: uuid().primaryKey().defaultRandom(),
        ...groupReference,
        ...userReference,
        displayName: text().notNull(),
        role: groupRole().notNull(),
        joinedAt: timestamptz().notNull(),
    },
    (table) => [
        unique('memberships_member_unique').on(table.userId, table.groupId),
        index('memberships_group_id_index').on(table.groupId, table.role),
    ],
);
export type Membership = typeof memberships.$inferSelect;

export const invites = pgTable(
    'invites',
    {
        code: text().primaryKey(),
        ...groupReference,
        inviterId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        expiresAt: timestamptz().notNull(),
        isUsed: boolean().notNull().default(false),
    },
    (table) => [
        index('invites_group_id_index').on(table.groupId),
        index('invites_inviter_id_index').on(table.inviterId),
    ],
);
export type Invite = typeof invites.$inferSelect;
