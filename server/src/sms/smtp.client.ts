import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
    createTransport,
    type NodemailerError,
    type Transporter,
} from 'nodemailer';
import { SECOND_MS } from '../common/time.js';
import { Settings } from '../config/settings.js';
import { formatPhoneNumber } from '../input-rules/phone-number.js';

export const MAX_SMTP_CONNECTION_COUNT = 40;

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

// Bounds the whole send, which socket timeouts do not, so that a slow gateway
// cannot make a job expire and run twice.
const SEND_TIMEOUT_MS = 25 * SECOND_MS;

// A gateway can give this reply to any command. It says nothing about the text.
const AUTHENTICATION_REQUIRED_CODE = 530;

interface SmsMessage {
    id: string;
    /** E.164. */
    phone: string;
    text: string;
}

export interface SendFailure {
    /** True for a permanent refusal of this text, false for a gateway fault. */
    isRejected: boolean;
    /** Its message can quote the recipient's number, so it must not be logged. */
    error: NodemailerError;
}

function isRejection({ command, responseCode = 0 }: NodemailerError): boolean {
    return (
        responseCode >= 500 &&
        responseCode !== AUTHENTICATION_REQUIRED_CODE &&
        (command === 'RCPT TO' || command === 'DATA')
    );
}

/** Sends texts as mail to the operator's email-to-SMS gateway. */
@Injectable()
export class SmtpClient implements OnApplicationShutdown {
    private readonly transporter: Transporter;

    constructor(private readonly settings: Settings) {
        this.transporter = createTransport({
            url: settings.SMTP_URL,
            pool: true,
            maxConnections: MAX_SMTP_CONNECTION_COUNT,
            // The job queue owns retries.
            maxRequeues: 0,
            dnsTimeout: CONNECTION_TIMEOUT_MS,
            connectionTimeout: CONNECTION_TIMEOUT_MS,
            greetingTimeout: CONNECTION_TIMEOUT_MS,
            socketTimeout: SEND_TIMEOUT_MS,
        });
    }

    /** Returns null when the gateway has accepted the text. */
    async sendSms({
        id,
        phone,
        text,
    }: SmsMessage): Promise<SendFailure | null> {
        const { SMS_FROM, SMS_RECIPIENT_TEMPLATE } = this.settings;
        const nationalNumber = formatPhoneNumber(phone).replaceAll('-', '');
        try {
            await this.transporter.sendMail({
                from: SMS_FROM,
                to: {
                    name: '',
                    address: SMS_RECIPIENT_TEMPLATE.replace(
                        '{number}',
                        nationalNumber,
                    ),
                },
                // Equal for every attempt, so that a gateway can drop repeats.
                messageId: `<${id}@${SMS_FROM.split('@').at(-1)}>`,
                text,
                signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
            });
            return null;
        } catch (caught) {
            const error = caught as NodemailerError;
            return { error, isRejected: isRejection(error) };
        }
    }

    onApplicationShutdown(): void {
        this.transporter.close();
    }
}
