import { buildAlertDto } from '../alerts/alert.mapper.js';
import {
    buildDeviceNotification,
    type DeviceNotification,
} from '../deadlines/notification.js';
import { getResumeTime, hasCycle } from '../deadlines/timer-state.js';
import type { UserDto } from './user.dto.js';
import type { UserOverview } from './users.repository.js';

function listUpcomingNotifications(
    user: UserOverview,
    now: Date,
): DeviceNotification[] {
    if (!hasCycle(user)) {
        return [];
    }
    return user.pendingNotifications
        .filter(({ scheduledAtMs }) => scheduledAtMs > now.getTime())
        .map((notification) =>
            buildDeviceNotification(
                notification,
                user.cycleStartedAt,
                user.relatives.length > 0,
            ),
        );
}

export function buildUserDto(user: UserOverview, now: Date): UserDto {
    const lastAlert = user.alerts.at(0);
    return {
        uid: user.id,
        name: user.name,
        phone: user.phone,
        cycleHours: user.cycleHours,
        status: user.status,
        lastCheckInAt: user.lastCheckInAt,
        cycleStartedAt: user.cycleStartedAt,
        deadlineAt: user.deadlineAt,
        alertAt: user.alertAt,
        resumeAt: getResumeTime(user),
        remindersSent: user.remindersSent,
        sleepHours: user.sleepHours,
        lastAlert: lastAlert
            ? buildAlertDto(lastAlert, user.relatives, now)
            : null,
        notifications: listUpcomingNotifications(user, now),
        theme: user.theme,
        locale: user.locale,
        createdAt: user.createdAt,
        serverTime: now,
    };
}
