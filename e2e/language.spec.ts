import { expect } from '@playwright/test';
import { openMyInfo, signIn } from './support/actions';
import { advanceClock, formatSmsTime } from './support/clock';
import { test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { INTRO_SMS, listReceivedSms } from './support/sent-messages';

const NAMES = [
    { description: '20 Hangul syllables', name: '가나다라마'.repeat(4) },
    { description: 'decomposed Hangul', name: '김순자'.normalize('NFD') },
    { description: 'Hangul and emoji', name: '순자 👩‍🌾❤️' },
];

for (const { description, name } of NAMES) {
    test(`a name of ${description} arrives whole`, async ({
        page,
        account,
    }) => {
        await signIn(page, account);
        await openMyInfo(page);

        await getField(page, 'Name').fill(name);
        await getButton(page, 'Save').click();
        await expect(getButton(page, /^My info/)).toBeVisible();
        const relative = await account.addRelative('Minjun');

        expect(await listReceivedSms(account, relative)).toEqual([
            INTRO_SMS.replace('Sunja', name.normalize('NFC')),
        ]);
    });
}

test.describe('on a Korean phone', () => {
    test.use({ locale: 'ko-KR' });

    test('relatives get Korean texts', async ({ page, account }) => {
        await signIn(page, account);
        await expect
            .poll(() => account.getUser())
            .toMatchObject({ locale: 'ko' });
        const relative = await account.addRelative('민준');
        await getButton(page, '잘 있어요').click();
        await expect(getText(page, '이상 없음')).toBeVisible();

        await advanceClock({ hours: 6, minutes: 30 });

        await expect(getText(page, '연락 필요')).toBeVisible();
        const time = formatSmsTime(await account.getLastCheckInTime(), 'ko');
        expect(await listReceivedSms(account, relative)).toEqual([
            '[안부 확인] Sunja(010-****-1234)님이 문안 앱에 이 번호를 보호자로 등록했습니다. 지금은 아무 문제 없습니다. 안부 확인이 없으면 문자를 한 번 보내 드리니, 그때 직접 전화해 주세요.',
            `[안부 확인] Sunja(010-****-1234)님 ${time} 이후 응답이 없습니다. 직접 전화해 주세요.`,
        ]);
    });
});
