import type {
    AlertDto,
    AlertRecipientDto,
    GroupDetailDto,
    InviteDto,
    InvitePreviewDto,
    MemberDto,
    NotificationDto,
    NotificationKind,
    RelativeDto,
    SleepHoursDto,
} from '@/src/api/generated/client';
import type { User } from '@/src/features/user/user-cache';
import type { IdentityCredential } from '@/src/services/identity-provider';
import type { Session } from '@/src/services/token-storage';
import { buildInstant } from './clock';

export const SESSION: Session = {
    sessionToken: 'token-1',
    deviceId: 'device-1',
};

export const OTHER_SESSION: Session = {
    sessionToken: 'token-2',
    deviceId: 'device-2',
};

export const SLEEP_HOURS: SleepHoursDto = {
    startTime: '22:00',
    endTime: '07:00',
    timeZone: 'Asia/Seoul',
};

export const INVITE: InviteDto = {
    code: 'K7QM4XPD',
    expiresAt: buildInstant('14:00', 15),
};

export const INVITE_PREVIEW: InvitePreviewDto = {
    groupName: 'Block 5',
    inviterName: 'Lee Hana',
    memberCount: 3,
};

export const CREDENTIAL: IdentityCredential = {
    idToken: 'id-token',
    nonce: 'nonce',
    platform: 'ios',
};

export function buildNotification(
    kind: NotificationKind,
    time: string,
    dayOfMonth?: number,
): NotificationDto {
    return {
        id: `${kind}_${time}`,
        kind,
        scheduledAt: buildInstant(time, dayOfMonth),
    };
}

/** A user with a 3-hour cycle who checked in at 13:00, an hour before a test. */
export function buildUser(overrides: Partial<User> = {}): User {
    return {
        uid: 'user-1',
        name: 'Kim Sunja',
        phone: '+821055550000',
        cycleHours: 3,
        status: 'ok',
        lastCheckInAt: buildInstant('13:00'),
        cycleStartedAt: buildInstant('13:00'),
        deadlineAt: buildInstant('16:00'),
        alertAt: buildInstant('16:30'),
        resumeAt: null,
        remindersSent: [],
        sleepHours: null,
        lastAlert: null,
        notifications: [
            buildNotification('reminder_1h', '15:00'),
            buildNotification('overdue', '16:00'),
            buildNotification('alerted', '16:30'),
        ],
        theme: 'system',
        locale: 'en',
        createdAt: buildInstant('09:00', 1),
        ...overrides,
    };
}

/** The user after a check-in at 14:00, the start of a test. */
export function buildCheckedInUser(overrides: Partial<User> = {}): User {
    return buildUser({
        lastCheckInAt: buildInstant('14:00'),
        cycleStartedAt: buildInstant('14:00'),
        deadlineAt: buildInstant('17:00'),
        alertAt: buildInstant('17:30'),
        notifications: [
            buildNotification('reminder_1h', '16:00'),
            buildNotification('overdue', '17:00'),
            buildNotification('alerted', '17:30'),
        ],
        ...overrides,
    });
}

export const CURRENT_NOTIFICATION_IDS = buildUser().notifications.map(
    ({ id }) => id,
);

export const NEXT_NOTIFICATION_IDS = buildCheckedInUser().notifications.map(
    ({ id }) => id,
);

/** A user who is paused until the next check-in. */
export function buildPausedUser(overrides: Partial<User> = {}): User {
    return buildUser({
        status: 'paused',
        cycleStartedAt: null,
        deadlineAt: null,
        alertAt: null,
        notifications: [],
        ...overrides,
    });
}

/** A user whose 3-day pause ends at 14:00 on January 11. */
export function buildTimedPauseUser(): User {
    return buildPausedUser({
        lastCheckInAt: buildInstant('14:00'),
        resumeAt: buildInstant('14:00', 11),
        cycleStartedAt: buildInstant('14:00', 11),
        deadlineAt: buildInstant('17:00', 11),
        alertAt: buildInstant('17:30', 11),
        notifications: [
            buildNotification('resumed', '14:00', 11),
            buildNotification('reminder_1h', '16:00', 11),
        ],
    });
}

export function buildNewUser(): User {
    return buildPausedUser({ name: null, phone: null, lastCheckInAt: null });
}

export function buildRecipient(
    overrides: Partial<AlertRecipientDto> = {},
): AlertRecipientDto {
    return {
        relativeId: 'relative-1',
        name: 'Minji',
        status: 'sent',
        sentAt: buildInstant('13:30'),
        resolutionStatus: null,
        ...overrides,
    };
}

export function buildAlert(overrides: Partial<AlertDto> = {}): AlertDto {
    return {
        id: 'alert-1',
        kind: 'missed',
        openedAt: buildInstant('13:30'),
        resolvedAt: null,
        canSendResolutionSms: false,
        recipients: [buildRecipient()],
        ...overrides,
    };
}

/** A user who missed the deadline at 13:00. */
export function buildAlertedUser(alertOverrides: Partial<AlertDto> = {}): User {
    return buildUser({
        status: 'alerted',
        lastCheckInAt: buildInstant('10:00'),
        cycleStartedAt: buildInstant('10:00'),
        deadlineAt: buildInstant('13:00'),
        alertAt: buildInstant('13:30'),
        lastAlert: buildAlert(alertOverrides),
        notifications: [buildNotification('alerted', '19:30')],
    });
}

export function buildEmergencyUser(): User {
    return buildPausedUser({
        status: 'alerted',
        lastAlert: buildAlert({
            kind: 'emergency',
            openedAt: buildInstant('14:00'),
            recipients: [buildRecipient({ status: 'queued', sentAt: null })],
        }),
    });
}

export function buildRelative(
    overrides: Partial<RelativeDto> = {},
): RelativeDto {
    const createdAt = buildInstant('09:00', 2);
    return {
        id: 'relative-1',
        uid: 'user-1',
        name: 'Minji',
        relation: 'family',
        phone: '+821012345678',
        introSentAt: createdAt,
        introResendAvailableAt: null,
        lastSms: { kind: 'intro', status: 'sent', createdAt },
        createdAt,
        ...overrides,
    };
}

/** The first `relativeCount` of Minji, Junho and Sora. */
export function buildRelatives(relativeCount: number): RelativeDto[] {
    return [
        buildRelative(),
        buildRelative({
            id: 'relative-2',
            name: 'Junho',
            phone: '+821022223333',
        }),
        buildRelative({
            id: 'relative-3',
            name: 'Sora',
            phone: '+821044445555',
        }),
    ].slice(0, relativeCount);
}

export function buildMember(overrides: Partial<MemberDto> = {}): MemberDto {
    return {
        id: 'membership-2',
        displayName: 'Park Okja',
        status: 'ok',
        lastCheckInAt: buildInstant('12:40'),
        ...overrides,
    };
}

export function buildOwnedGroup(
    overrides: Partial<GroupDetailDto> = {},
): GroupDetailDto {
    return {
        id: 'group-1',
        name: 'Mapo seniors',
        role: 'owner',
        ownerName: 'Kim Sunja',
        memberCount: 1,
        membership: { id: 'membership-1', displayName: 'Kim Sunja' },
        statusCounts: {
            ok: 1,
            overdue: 0,
            alerted: 0,
            paused: 0,
            notStarted: 0,
        },
        members: [buildMember()],
        ...overrides,
    };
}

export function buildJoinedGroup(
    overrides: Partial<GroupDetailDto> = {},
): GroupDetailDto {
    return {
        id: 'group-2',
        name: 'Block 5',
        role: 'member',
        ownerName: 'Lee Hana',
        memberCount: 4,
        membership: { id: 'membership-9', displayName: 'Grandma Kim' },
        statusCounts: null,
        ...overrides,
    };
}
