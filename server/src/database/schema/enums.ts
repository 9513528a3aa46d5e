import { pgEnum } from 'drizzle-orm/pg-core';

type ValueOf<T extends { enumValues: string[] }> = T['enumValues'][number];

export const identityProvider = pgEnum('identity_provider', [
    'google',
    'apple',
]);
export type IdentityProvider = ValueOf<typeof identityProvider>;

export const userStatus = pgEnum('user_status', [
    'ok',
    'reminding',
    'overdue',
    'alerted',
    'paused',
]);
export type UserStatus = ValueOf<typeof userStatus>;

export const theme = pgEnum('theme', ['system', 'light', 'dark']);
export type Theme = ValueOf<typeof theme>;

export const locale = pgEnum('locale', ['en', 'ko']);
export type Locale = ValueOf<typeof locale>;

export const devicePlatform = pgEnum('device_platform', ['ios', 'android']);
export type DevicePlatform = ValueOf<typeof devicePlatform>;

export const checkInSource = pgEnum('check_in_source', [
    'button',
    'notification',
    'settings',
]);
export type CheckInSource = ValueOf<typeof checkInSource>;

export const relation = pgEnum('relation', [
    'family',
    'friend',
    'neighbour',
    'other',
]);
export type Relation = ValueOf<typeof relation>;

export const alertKind = pgEnum('alert_kind', ['missed', 'emergency']);
export type AlertKind = ValueOf<typeof alertKind>;

export const smsKind = pgEnum('sms_kind', [
    'intro',
    'missed',
    'emergency',
    'alert_resolved',
]);
export type SmsKind = ValueOf<typeof smsKind>;

export const smsStatus = pgEnum('sms_status', [
    'queued',
    'sent',
    'failed',
    'cancelled',
]);
export type SmsStatus = ValueOf<typeof smsStatus>;

export const groupRole = pgEnum('group_role', ['owner', 'member']);
export type GroupRole = ValueOf<typeof groupRole>;
