import { sendRequest } from '@/src/api/http-client';
import type { ProviderName } from '@/src/services/identity-provider';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

export interface SentMessages {
    sms: { to: string; text: string }[];
    pushes: {
        pushToken: string;
        notificationId: string;
        kind: string;
        title: string;
        body: string;
    }[];
}

export function createIdToken(
    provider: ProviderName,
    subject: string,
): Promise<{ idToken: string; nonce: string }> {
    return sendRequest({
        method: 'POST',
        url: '/dev/id-token',
        data: { provider, subject },
    });
}

export function advanceClock(advanceMinutes: number): Promise<void> {
    return sendRequest({
        method: 'POST',
        url: '/dev/clock',
        data: { advanceMinutes },
    });
}

/** Polls what the dev server's loopback gateways have received. */
export function useSentMessages(): SentMessages | undefined {
    const [messages, setMessages] = useState<SentMessages>();
    useEffect(() => {
        function fetchMessages(): void {
            sendRequest<SentMessages>({ url: '/dev/sent-messages' }).then(
                setMessages,
                () => setMessages(undefined),
            );
        }
        fetchMessages();
        const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return messages;
}
