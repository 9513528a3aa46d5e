import { describe, expect, it } from 'vitest';
import { buildSmsText } from './sms-text.js';

const SENDER = { name: '김순자', phone: '+821098761234' };
const EVENT_AT = new Date('2027-01-08T12:30Z');

describe('buildSmsText', () => {
    it.each([
        [
            'intro',
            'en',
            '[Safety check] 김순자 (010-****-1234) listed this number as a contact in Munan. Nothing is wrong. If they miss a check-in you will get one text; please call them then.',
        ],
        [
            'missed',
            'en',
            '[Safety check] 김순자 (010-****-1234) has not confirmed since Jan 8, 21:30. Please check on them.',
        ],
        [
            'emergency',
            'en',
            '[Safety check] 김순자 (010-****-1234) asked for help at Jan 8, 21:30. Please call them now.',
        ],
        [
            'alert_resolved',
            'en',
            '[Safety check] 김순자 (010-****-1234) confirmed they are OK at Jan 8, 21:30.',
        ],
        [
            'intro',
            'ko',
            '[안부 확인] 김순자(010-****-1234)님이 문안 앱에 이 번호를 보호자로 등록했습니다. 지금은 아무 문제 없습니다. 안부 확인이 없으면 문자를 한 번 보내 드리니, 그때 직접 전화해 주세요.',
        ],
        [
            'missed',
            'ko',
            '[안부 확인] 김순자(010-****-1234)님 8일 21:30 이후 응답이 없습니다. 직접 전화해 주세요.',
        ],
        [
            'emergency',
            'ko',
            '[긴급] 김순자(010-****-1234)님이 8일 21:30 도움을 요청했습니다. 바로 전화해 주세요.',
        ],
        [
            'alert_resolved',
            'ko',
            '[안부 확인] 김순자(010-****-1234)님이 8일 21:30 잘 있다고 알렸습니다.',
        ],
    ] as const)('builds the %s text in %s', (kind, locale, expected) => {
        expect(buildSmsText(kind, locale, SENDER, EVENT_AT)).toBe(expected);
    });

    it.each(['missed', 'emergency', 'alert_resolved'] as const)(
        'fits the Korean %s text in one 90-byte SMS',
        (kind) => {
            const text = buildSmsText(
                kind,
                'ko',
                SENDER,
                new Date('2027-01-28T12:30Z'),
            );

            // A Hangul syllable takes 2 bytes in EUC-KR.
            const byteCount = text.replace(/[가-힣]/g, '..').length;
            expect(byteCount).toBeLessThanOrEqual(90);
        },
    );
});
