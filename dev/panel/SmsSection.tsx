import { Notice } from '@/src/components/ui/Notice';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { ReactElement } from 'react';
import { useSentMessages } from '../dev-api';

const MAX_SHOWN_COUNT = 12;

export function SmsSection(): ReactElement {
    const messages = useSentMessages()?.sms ?? [];
    return (
        <>
            <SectionLabel>{`Texts received over SMTP: ${messages.length}`}</SectionLabel>
            {messages
                .slice(-MAX_SHOWN_COUNT)
                .reverse()
                .map(({ to, text }, index) => (
                    <Notice
                        key={index}
                        tone='neutral'
                        icon='chatbubble'
                        title={to.split('@')[0]}
                        message={text}
                    />
                ))}
        </>
    );
}
