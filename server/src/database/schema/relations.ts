import { relations } from 'drizzle-orm';
import { alerts } from './alerts.js';
import { relatives } from './relatives.js';
import { smsLogs } from './sms-logs.js';
import { users } from './users.js';

export const userRelations = relations(users, ({ many }) => ({
    relatives: many(relatives),
    alerts: many(alerts),
}));

export const relativeRelations = relations(relatives, ({ one }) => ({
    user: one(users, { fields: [relatives.userId], references: [users.id] }),
}));

export const alertRelations = relations(alerts, ({ one, many }) => ({
    user: one(users, { fields: [alerts.userId], references: [users.id] }),
    smsLogs: many(smsLogs),
}));

export const smsLogRelations = relations(smsLogs, ({ one }) => ({
    alert: one(alerts, { fields: [smsLogs.alertId], references: [alerts.id] }),
}));
