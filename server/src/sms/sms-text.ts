import { DateTime } from 'luxon';
import { getTimeZone, SERVICE_TIME_ZONE } from '../common/time-zone.js';
import type { Locale, SmsKind } from '../database/schema/index.js';
import { maskPhoneNumber } from '../input-rules/phone-number.js';
import type { Profile } from '../users/profile.js';

function buildEnglishTexts(
    name: string,
    maskedPhone: string,
    eventTime: DateTime,
): Record<SmsKind, string> {
    const prefix = `[Safety check] ${name} (${maskedPhone})`;
    const time = eventTime.toFormat('MMM d, HH:mm');
    return {
        intro: `${prefix} listed this number as a contact in Munan. Nothing is wrong. If they miss a check-in you will get one text; please call them then.`,
        missed: `${prefix} has not confirmed since ${time}. Please check on them.`,
        emergency: `${prefix} asked for help at ${time}. Please call them now.`,
        alert_resolved: `${prefix} confirmed they are OK at ${time}.`,
    };
}

function buildKoreanTexts(
    name: string,
    maskedPhone: string,
    eventTime: DateTime,
): Record<SmsKind, string> {
    const sender = `${name}(${maskedPhone})님`;
    const time = eventTime.toFormat('d일 HH:mm');
    return {
        intro: `[안부 확인] ${sender}이 문안 앱에 이 번호를 보호자로 등록했습니다. 지금은 아무 문제 없습니다. 안부 확인이 없으면 문자를 한 번 보내 드리니, 그때 직접 전화해 주세요.`,
        missed: `[안부 확인] ${sender} ${time} 이후 응답이 없습니다. 직접 전화해 주세요.`,
        emergency: `[긴급] ${sender}이 ${time} 도움을 요청했습니다. 바로 전화해 주세요.`,
        alert_resolved: `[안부 확인] ${sender}이 ${time} 잘 있다고 알렸습니다.`,
    };
}

export function buildSmsText(
    kind: SmsKind,
    locale: Locale,
    sender: Profile,
    eventAt: Date,
): string {
    const eventTime = DateTime.fromJSDate(eventAt, {
        zone: getTimeZone(SERVICE_TIME_ZONE),
    }).setLocale(locale);
    const buildTexts = locale === 'ko' ? buildKoreanTexts : buildEnglishTexts;
    return buildTexts(sender.name, maskPhoneNumber(sender.phone), eventTime)[
        kind
    ];
}
