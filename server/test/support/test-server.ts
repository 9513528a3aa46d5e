import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import supertest from 'supertest';
import { drainDueEvents } from '../../dev/drain-due-events.js';
import { AppModule } from '../../src/app.module.js';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import { parseSettings, Settings } from '../../src/config/settings.js';
import { createApp } from '../../src/create-app.js';
import { DeadlinesService } from '../../src/deadlines/deadlines.service.js';
import { SmsService } from '../../src/sms/sms.service.js';
import { PROFILE, START_TIME } from './fixtures.js';
import { TestEnvironment } from './test-environment.js';
import { TestUser } from './test-user.js';

/** The application in this process, on a clock that only a test moves. */
class TestServer extends TestEnvironment {
    app: INestApplication;
    api: supertest.Agent;
    now = START_TIME;
    logOutput = '';

    constructor(private readonly settingOverrides: Record<string, string>) {
        super();
    }

    override async start(): Promise<void> {
        await super.start();
        const settings = parseSettings(Settings, {
            ...this.environment,
            ...this.settingOverrides,
        });
        this.app = await createApp(
            AppModule.forRoot({
                settings,
                clock: { now: () => this.now },
                providerEndpoints: this.identityProvider.endpoints,
                logDestination: { write: (line) => (this.logOutput += line) },
            }),
        );
        await this.app.listen(0, settings.HOST);
        this.api = supertest(await this.app.getUrl());
    }

    override async stop(): Promise<void> {
        await this.app.close();
        await super.stop();
    }

    /** Signs in on a new device. The same `subject` gives the same account. */
    async signIn(subject: string = randomUUID()): Promise<TestUser> {
        const credential = await this.identityProvider.issueIdToken('google', {
            sub: subject,
        });
        const { body } = await this.api
            .post('/auth/google')
            .send({ ...credential, platform: 'ios' })
            .expect(201);
        return new TestUser(this.api, body);
    }

    /** Creates a user with a profile and relatives, and discards their intros. */
    async createUser(relativePhones: string[] = []): Promise<TestUser> {
        const user = await this.signIn();
        await user.updateMe(PROFILE);
        for (const phone of relativePhones) {
            await user.addRelative(phone);
        }
        await this.takeSentSms();
        return user;
    }

    /** Moves the clock, and leaves due events to the background scheduler. */
    moveClock(minutes: number): void {
        this.now = addMilliseconds(this.now, minutes * MINUTE_MS);
    }

    /** Moves the clock and processes the due events. */
    async advanceTime(minutes: number): Promise<void> {
        this.moveClock(minutes);
        await drainDueEvents(this.app.get(DeadlinesService));
    }

    /** Runs the task that the job queue runs every 5 minutes. */
    async runSmsRecovery(): Promise<void> {
        await this.app.get(SmsService).recoverUnsentSms();
    }

    protected override async reset(): Promise<void> {
        await super.reset();
        this.now = START_TIME;
        this.logOutput = '';
        // Tests run the periodic tasks themselves, at a known point.
        await this.runQuery("update pgboss.schedule set cron = '0 0 29 2 *'");
    }
}

export function setUpTestServer(
    settingOverrides: Record<string, string> = {},
): TestServer {
    return new TestServer(settingOverrides).registerHooks();
}
