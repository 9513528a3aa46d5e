import type { SentMessages } from '@/dev/dev-api';
import type { Account } from './account';
import { sendRequest } from './api';
import { formatSmsTime } from './clock';

/** Begins each English text about an account that has the default profile. */
export const SMS_PREFIX = '[Safety check] Sunja (010-****-1234)';

export const INTRO_SMS = `${SMS_PREFIX} listed this number as a contact in Munan. Nothing is wrong. If they miss a check-in you will get one text; please call them then.`;

export function buildMissedSms(lastCheckInAt: string): string {
    return `${SMS_PREFIX} has not confirmed since ${formatSmsTime(lastCheckInAt)}. Please check on them.`;
}

function getSentMessages(): Promise<SentMessages> {
    return sendRequest('GET', '/dev/sent-messages');
}

/**
 * Lists the texts that the SMTP gateway received for `phone`. It first waits
 * until `sender` has none queued, so an absent text is not merely late.
 */
export async function listReceivedSms(
    sender: Account,
    { phone }: { phone: string },
): Promise<string[]> {
    await sender.waitForSmsDelivery();
    const { sms } = await getSentMessages();
    return sms
        .filter(({ to }) => to.startsWith(`${phone.replaceAll('-', '')}@`))
        .map(({ text }) => text);
}

export async function listPushKinds(pushToken: string): Promise<string[]> {
    const { pushes } = await getSentMessages();
    return pushes
        .filter((push) => push.pushToken === pushToken)
        .map(({ kind }) => kind);
}
