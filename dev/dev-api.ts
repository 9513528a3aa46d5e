import { httpClient } from '@/src/api/http-client';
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

export async function createIdToken(
    provider: ProviderName,
    subject: string,
): Promise<{ idToken: string; nonce: string }> {
    return (await httpClient.post('/dev/id-token', { provider, subject })).data;
}

export async function advanceClock(advanceMinutes: number): Promise<void> {
    await httpClient.post('/dev/clock', { advanceMinutes });
}

/** Polls what the dev server's loopback gateways have received. */
export function useSentMessages(): SentMessages | undefined {
    const [messages, setMessages] = useState<SentMessages>();
    useEffect(() => {
        function fetchMessages(): void {
            httpClient.get<SentMessages>('/dev/sent-messages').then(
                (response) => setMessages(response.data),
                () => setMessages(undefined),
            );
        }
        fetchMessages();
        const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return messages;
}
