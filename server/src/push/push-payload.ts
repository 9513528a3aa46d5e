import { DateTime } from 'luxon';
import { getTimeZone, SERVICE_TIME_ZONE } from '../common/time-zone.js';
import type { DevicePlatform, Locale, User } from '../database/schema/index.js';
import type { NotificationKind } from '../deadlines/notification.js';
import type { WithCycle } from '../deadlines/timer-state.js';
import {
    buildNotificationContent,
    CHECK_IN_CATEGORY_ID,
    CONFIRM_ACTION_ID,
    type NotificationContent,
} from './notification-content.js';

interface PushEnvelope {
    pushToken: string;
    platform: DevicePlatform;
    notificationId: string;
    kind: NotificationKind;
}

/** The JSON body that the operator's push gateway receives. */
export interface PushPayload extends PushEnvelope, NotificationContent {
    locale: Locale;
    categoryId: string;
    actionId: string;
}

export function buildPushPayload(
    envelope: PushEnvelope,
    user: WithCycle<User>,
): PushPayload {
    const { locale } = user;
    const zone = getTimeZone(user.sleepHours?.timeZone ?? SERVICE_TIME_ZONE);
    const formatTime = (date: Date): string =>
        DateTime.fromJSDate(date, { zone }).toLocaleString(
            DateTime.TIME_SIMPLE,
            { locale },
        );
    return {
        ...envelope,
        ...buildNotificationContent(envelope.kind, locale, {
            lastCheckIn: formatTime(user.cycleStartedAt),
            deadline: formatTime(user.deadlineAt),
            alert: formatTime(user.alertAt),
        }),
        locale,
        categoryId: CHECK_IN_CATEGORY_ID,
        actionId: CONFIRM_ACTION_ID,
    };
}
