// The app imports this file to schedule the same notifications locally, so it
// must have no imports.

export const CHECK_IN_CATEGORY_ID = 'check_in';
export const CONFIRM_ACTION_ID = 'confirm';

type NotificationKind =
    | 'reminder_24h'
    | 'reminder_6h'
    | 'reminder_1h'
    | 'overdue'
    | 'alerted'
    | 'no_relatives'
    | 'resumed';

type Locale = 'en' | 'ko';

type ChannelId = 'early_reminders' | 'reminders' | 'alerts';

/** Formatted clock times, such as "3:40 PM" or "오후 3:40". */
interface ClockTimes {
    lastCheckIn: string;
    deadline: string;
    alert: string;
}

interface NotificationText {
    title: string;
    body: string;
}

export interface NotificationContent extends NotificationText {
    channelId: ChannelId;
}

const CHANNEL_IDS: Record<NotificationKind, ChannelId> = {
    reminder_24h: 'early_reminders',
    reminder_6h: 'early_reminders',
    reminder_1h: 'reminders',
    resumed: 'reminders',
    overdue: 'alerts',
    alerted: 'alerts',
    no_relatives: 'alerts',
};

function buildEnglishTexts({
    lastCheckIn,
    deadline,
    alert,
}: ClockTimes): Record<NotificationKind, NotificationText> {
    const earlyReminder = {
        title: `Next check-in by ${deadline}`,
        body: `If you haven't confirmed since ${lastCheckIn}, tap Confirm any time before ${deadline}.`,
    };
    return {
        reminder_24h: earlyReminder,
        reminder_6h: earlyReminder,
        reminder_1h: {
            title: 'Are you doing well?',
            body: `If you haven't confirmed since ${lastCheckIn}, please tap Confirm by ${deadline}.`,
        },
        overdue: {
            title: 'Please confirm now',
            body: `If you haven't confirmed since ${lastCheckIn}, any relatives you added will be texted at ${alert}.`,
        },
        alerted: {
            title: 'Are you OK?',
            body: `If you haven't confirmed since ${lastCheckIn}, your relatives were due to be texted at ${alert}. Tap Confirm if you are well.`,
        },
        no_relatives: {
            title: 'Nobody was notified',
            body: `You have no relatives to text. If you haven't confirmed since ${lastCheckIn}, tap Confirm, then add a relative.`,
        },
        resumed: {
            title: 'Your pause has ended',
            body: `Check-ins have started again. If you haven't confirmed yet, please tap Confirm by ${deadline}.`,
        },
    };
}

function buildKoreanTexts({
    lastCheckIn,
    deadline,
    alert,
}: ClockTimes): Record<NotificationKind, NotificationText> {
    const earlyReminder = {
        title: `다음 안부 확인은 ${deadline}까지예요`,
        body: `${lastCheckIn} 이후로 누르지 않으셨다면, ${deadline}까지 편하실 때 ‘잘 있어요’를 눌러 주세요.`,
    };
    return {
        reminder_24h: earlyReminder,
        reminder_6h: earlyReminder,
        reminder_1h: {
            title: '잘 지내고 계신가요?',
            body: `${lastCheckIn} 이후로 누르지 않으셨다면, ${deadline}까지 ‘잘 있어요’를 눌러 주세요.`,
        },
        overdue: {
            title: '지금 안부를 알려 주세요',
            body: `${lastCheckIn} 이후로 ‘잘 있어요’를 누르지 않으셨다면, 등록된 보호자가 있는 경우 ${alert}에 문자를 보내 드려요.`,
        },
        alerted: {
            title: '괜찮으신가요?',
            body: `${lastCheckIn} 이후로 누르지 않으셨다면, ${alert}에 보호자에게 문자가 갔을 수 있어요. 잘 계시면 ‘잘 있어요’를 눌러 주세요.`,
        },
        no_relatives: {
            title: '아무에게도 알리지 못했어요',
            body: `문자를 받을 보호자가 없어요. ${lastCheckIn} 이후로 누르지 않으셨다면, ‘잘 있어요’를 누르고 보호자를 등록해 주세요.`,
        },
        resumed: {
            title: '안부 확인을 다시 시작해요',
            body: `쉬는 기간이 끝났어요. 아직 누르지 않으셨다면, ${deadline}까지 ‘잘 있어요’를 눌러 주세요.`,
        },
    };
}

/**
 * A closed phone can hold an outdated schedule, so each text is conditional,
 * names clock times and never states that an SMS was sent.
 */
export function buildNotificationContent(
    kind: NotificationKind,
    locale: Locale,
    times: ClockTimes,
): NotificationContent {
    const texts =
        locale === 'ko' ? buildKoreanTexts(times) : buildEnglishTexts(times);
    return { ...texts[kind], channelId: CHANNEL_IDS[kind] };
}
