import {
    CLIENT_SETTINGS,
    LoopbackIdentityProvider,
} from './identity-provider.js';
import { LOOPBACK_HOST } from './http-server.js';
import { LoopbackPushGateway } from './push-gateway.js';
import { LoopbackSmtpGateway } from './smtp-gateway.js';

/** The stand-ins for every outside system but PostgreSQL. */
export class LoopbackServices {
    readonly identityProvider = new LoopbackIdentityProvider();
    readonly pushGateway = new LoopbackPushGateway();
    readonly smtpGateway = new LoopbackSmtpGateway();

    /** Every required setting but DATABASE_URL. Available after `start`. */
    get environment(): Record<string, string> {
        return {
            ...CLIENT_SETTINGS,
            HOST: LOOPBACK_HOST,
            PUBLIC_URL: 'https://api.munan.test',
            SIGN_IN_RATE_LIMIT: '10000',
            SMTP_URL: this.smtpGateway.url,
            SMS_FROM: 'alerts@munan.test',
            SMS_RECIPIENT_TEMPLATE: '{number}@sms.munan.test',
            PUSH_GATEWAY_URL: this.pushGateway.server.url,
            TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
        };
    }

    async start(): Promise<void> {
        await this.identityProvider.server.start();
        await this.pushGateway.server.start();
        await this.smtpGateway.start();
    }

    async stop(): Promise<void> {
        await this.identityProvider.server.stop();
        await this.pushGateway.server.stop();
        await this.smtpGateway.stop();
    }
}
