import supertest from 'supertest';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import {
    buildDatabaseUrl,
    createDatabaseIfMissing,
    dropDatabase,
} from '../../dev/local-database.js';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import { parseSettings, Settings } from '../../src/config/settings.js';
import { collectStatuses } from '../support/assertions.js';
import { spawnServer } from '../support/production.js';
import { ServerProcess } from '../support/server-process.js';
import { TestEnvironment } from '../support/test-environment.js';

const context = new TestEnvironment().registerHooks();

function spawnCommand(
    nodeArguments: string[],
    environment = context.environment,
) {
    return new ServerProcess(
        inject('releaseDirectory'),
        nodeArguments,
        environment,
    );
}

async function createEmptyDatabase() {
    const name = `${context.databaseName}_empty`;
    await createDatabaseIfMissing(name);
    onTestFinished(() => dropDatabase(name));
    return { DATABASE_URL: buildDatabaseUrl(name) };
}

describe('the production server', () => {
    it('is healthy on a database that db:migrate has prepared', async () => {
        const database = await createEmptyDatabase();
        await spawnCommand(['dist/commands/migrate.js'], database).exitCode;

        const url = await spawnServer({
            ...context.environment,
            ...database,
        }).waitForUrl();

        expect((await supertest(url).get('/health')).body.status).toBe('ok');
    });

    it('refuses to start on a database that is not migrated', async () => {
        const server = spawnServer({
            ...context.environment,
            ...(await createEmptyDatabase()),
        });

        expect(await server.exitCode).toBe(1);
        expect(server.output).toMatch(/DATABASE_URL.*npm run db:migrate/);
    });

    it('schedules the periodic tasks', async () => {
        await spawnServer(context.environment).waitForUrl();

        expect(
            await context.runQuery(
                'select name, cron from pgboss.schedule order by name',
            ),
        ).toEqual([
            { name: 'retention', cron: '17 * * * *' },
            { name: 'sms-recovery', cron: '*/5 * * * *' },
        ]);
    });

    it('has no /dev route', async () => {
        const api = supertest(
            await spawnServer(context.environment).waitForUrl(),
        );

        const statuses = await collectStatuses([
            api.post('/dev/id-token'),
            api.post('/dev/clock'),
            api.get('/dev/sent-messages'),
        ]);

        expect(statuses).toEqual([404, 404, 404]);
    });

    it('names the missing settings and exits', async () => {
        const server = spawnServer({
            ...context.environment,
            SMTP_URL: undefined,
            SMS_RECIPIENT_TEMPLATE: '',
        });

        expect(await server.exitCode).toBe(1);
        expect(server.output).toContain(
            'Invalid settings:\n  SMTP_URL is required\n  SMS_RECIPIENT_TEMPLATE is required\n',
        );
    });
});

describe('parseSettings', () => {
    it.each([
        ['DATABASE_URL', 'mysql://localhost/munan'],
        ['PORT', 'eighty'],
        ['PORT', '70000'],
        ['SMTP_URL', 'localhost:25'],
        ['SMS_FROM', 'munan'],
        ['SMS_RECIPIENT_TEMPLATE', 'relay@sms.test'],
        ['SMS_RETRY_DELAY_SECONDS', 'soon'],
        ['TRUSTED_PROXY_COUNT', 'true'],
        ['PUSH_GATEWAY_URL', 'push.test'],
        ['PUSH_GATEWAY_URL', 'https://user:secret@push.test'],
        ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
        ['TOKEN_ENCRYPTION_KEY', 'secret'],
    ])('refuses %s=%s', (name, value) => {
        expect(() =>
            parseSettings(Settings, { ...context.environment, [name]: value }),
        ).toThrow(`Invalid settings:\n  ${name} must`);
    });

    it('accepts APPLE_PRIVATE_KEY with escaped line breaks', () => {
        const pem = context.environment.APPLE_PRIVATE_KEY.trim();

        const settings = parseSettings(Settings, {
            ...context.environment,
            APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
        });

        expect(settings.APPLE_PRIVATE_KEY).toBe(pem);
    });
});

describe('the sms:test command', () => {
    const SCRIPT = 'dist/commands/send-test-sms.js';

    it('sends one text', async () => {
        expect(await spawnCommand([SCRIPT, '010', '2000-0001']).exitCode).toBe(
            0,
        );
        expect(await context.takeSmsRecipients()).toEqual(['01020000001']);
    });

    it.each([
        [REJECTED_NUMBER, '550 Unknown recipient'],
        ['02-123-4567', 'must be a Korean mobile number'],
    ])('fails for %s with the reason', async (phone, expectedReason) => {
        const command = spawnCommand([SCRIPT, phone]);

        expect(await command.exitCode).toBe(1);
        expect(command.output).toContain(expectedReason);
    });
});
