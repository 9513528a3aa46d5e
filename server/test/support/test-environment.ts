import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import {
    buildDatabaseUrl,
    createDatabaseIfMissing,
    dropDatabase,
    runQuery,
} from '../../dev/local-database.js';
import { LoopbackServices } from '../../dev/loopback/services.js';
import { waitUntil } from './wait-until.js';

/** A test file's own database and loopback services, reset before each test. */
export class TestEnvironment extends LoopbackServices {
    readonly databaseName = `munan_test_${randomBytes(6).toString('hex')}`;
    readonly databaseUrl = buildDatabaseUrl(this.databaseName);

    override get environment(): Record<string, string> {
        return {
            ...super.environment,
            DATABASE_URL: this.databaseUrl,
            DATABASE_POOL_SIZE: '4',
            SMS_RETRY_DELAY_SECONDS: '0',
        };
    }

    registerHooks(): this {
        beforeAll(async () => {
            await createDatabaseIfMissing(
                this.databaseName,
                inject('templateDatabaseName'),
            );
            await this.start();
        });
        beforeEach(() => this.reset());
        afterAll(async () => {
            await this.stop();
            await dropDatabase(this.databaseName);
        });
        return this;
    }

    runQuery(text: string, values?: unknown[]): Promise<QueryResultRow[]> {
        return runQuery(this.databaseUrl, text, values);
    }

    /** Waits until no SMS or push job is running or due. */
    waitForJobs(): Promise<void> {
        return waitUntil(async () => {
            const jobs = await this.runQuery(`
                select from pgboss.job
                where name in ('sms', 'push') and state <= 'active'
                    and (start_after <= now() or state = 'retry')
                limit 1`);
            return jobs.length === 0;
        });
    }

    /** Waits for the jobs, and removes and returns the accepted texts by number. */
    async takeSentSms(): Promise<{ phone: string; text: string }[]> {
        await this.waitForJobs();
        return this.smtpGateway.messages
            .splice(0)
            .map(({ to, text }) => ({ phone: to.split('@')[0], text }))
            .toSorted((first, second) =>
                first.phone.localeCompare(second.phone),
            );
    }

    async takeSmsRecipients(): Promise<string[]> {
        return (await this.takeSentSms()).map((sms) => sms.phone);
    }

    async takePushKinds(): Promise<string[]> {
        await this.waitForJobs();
        return this.pushGateway.pushes.splice(0).map((push) => push.kind);
    }

    protected async reset(): Promise<void> {
        const { identityProvider, pushGateway, smtpGateway } = this;
        identityProvider.isAvailable = true;
        pushGateway.isAvailable = true;
        smtpGateway.beforeAccept = undefined;
        await smtpGateway.start();

        await this.runQuery('delete from users');
        await this.runQuery("delete from pgboss.job where state < 'active'");
        await this.waitForJobs();

        identityProvider.tokenRequests.length = 0;
        identityProvider.revokeRequests.length = 0;
        pushGateway.requests.length = 0;
        pushGateway.pushes.length = 0;
        smtpGateway.messages.length = 0;
    }
}
