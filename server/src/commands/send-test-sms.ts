import { randomUUID } from 'node:crypto';
import { runCommand } from '../common/run-command.js';
import { parseSettings, Settings } from '../config/settings.js';
import { parseMobileNumber } from '../input-rules/phone-number.js';
import { SmtpClient } from '../sms/smtp.client.js';

// Korean and over 90 bytes, so it shows wrong decoding and truncation.
const TEST_TEXT =
    '[안부 확인] 문안 앱의 시험 문자입니다. 답하지 않으셔도 됩니다. This is a test from Munan. No action is needed. (끝/END)';

await runCommand(async () => {
    const { e164, error } = parseMobileNumber(process.argv.slice(2).join(' '));
    if (e164 === null) {
        throw new Error(
            `The argument must be a Korean mobile number (${error}). Usage: npm run sms:test -- 010-1234-5678`,
        );
    }
    const smtpClient = new SmtpClient(parseSettings(Settings, process.env));
    const failure = await smtpClient.sendSms({
        id: randomUUID(),
        phone: e164,
        text: TEST_TEXT,
    });
    smtpClient.onApplicationShutdown();
    if (failure) {
        throw new Error(
            `The gateway at SMTP_URL did not accept the text: ${failure.error.message}`,
        );
    }
    console.log(
        'The gateway accepted the text. Check that it arrives whole, ending in "(끝/END)".',
    );
});
