import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './http-server.js';

/** The gateway permanently rejects every text to 010-0000-0000. */
export const REJECTED_NUMBER = '01000000000';

export interface ReceivedSms {
    to: string;
    text: string;
}

export class SmtpError extends Error {
    constructor(
        readonly responseCode: number,
        message: string,
    ) {
        super(message);
    }
}

/** A real SMTP server that stands in for the email-to-SMS gateway. */
export class LoopbackSmtpGateway {
    readonly messages: ReceivedSms[] = [];
    /** Awaited before a text is accepted. Throwing refuses the text. */
    beforeAccept?: (message: ReceivedSms) => Promise<void> | void;
    private server?: SMTPServer;
    private port = 0;

    get url(): string {
        return `smtp://${LOOPBACK_HOST}:${this.port}`;
    }

    /** Listens on an ephemeral port, and on the same one after `stop`. */
    async start(): Promise<void> {
        if (this.server) {
            return;
        }

        this.server = new SMTPServer({
            authOptional: true,
            disabledCommands: ['STARTTLS'],
            disableReverseLookup: true,
            closeTimeout: 1,
            onRcptTo: ({ address }, _session, callback): void => {
                const isRejected = address.includes(REJECTED_NUMBER);
                callback(
                    isRejected
                        ? new SmtpError(550, `Unknown recipient ${address}`)
                        : null,
                );
            },
            onData: (stream, { envelope }, callback): void => {
                this.receiveMessage(envelope.rcptTo[0].address, stream).then(
                    () => callback(),
                    callback,
                );
            },
        });
        // A client that is killed resets its connections.
        this.server.on('error', () => {});
        const socketServer = this.server.listen(this.port, LOOPBACK_HOST);
        await once(socketServer, 'listening');
        this.port = (socketServer.address() as AddressInfo).port;
    }

    async stop(): Promise<void> {
        const { server } = this;
        this.server = undefined;
        if (server) {
            await new Promise<void>((resolve) => server.close(resolve));
        }
    }

    private async receiveMessage(to: string, stream: Readable): Promise<void> {
        const { text = '' } = await PostalMime.parse(await buffer(stream));
        const message = { to, text: text.trimEnd() };
        await this.beforeAccept?.(message);
        this.messages.push(message);
    }
}
