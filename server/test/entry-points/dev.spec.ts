import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { afterEach, describe, expect, it } from 'vitest';
import { buildDatabaseUrl, dropDatabase } from '../../dev/local-database.js';
import { LoopbackHttpServer } from '../../dev/loopback/http-server.js';
import {
    ALERT_DELAY_MINUTES,
    DAY_MINUTES,
    FIRST_PHONE,
    PROFILE,
} from '../support/fixtures.js';
import { killAfterTest } from '../support/production.js';
import { ServerProcess } from '../support/server-process.js';
import { TestUser } from '../support/test-user.js';
import { waitUntil } from '../support/wait-until.js';

const DATABASE_NAME = `munan_test_dev_${randomBytes(6).toString('hex')}`;

async function startDevServer() {
    const server = killAfterTest(
        ServerProcess.spawnDev({
            DATABASE_URL: buildDatabaseUrl(DATABASE_NAME),
        }),
    );
    const api = supertest(await server.waitForUrl());
    const credential = await api
        .post('/dev/id-token')
        .send({ provider: 'apple', subject: 'sunja' });
    const session = await api
        .post('/auth/apple')
        .send({ ...credential.body, platform: 'ios' });
    return { server, api, user: new TestUser(api, session.body) };
}

afterEach(() => dropDatabase(DATABASE_NAME));

describe('the dev server', () => {
    it('runs from a test login to a missed alert on a new database', async () => {
        const { api, user } = await startDevServer();
        const listSms = async () =>
            (await api.get('/dev/sent-messages')).body.sms;
        await user.updateMe(PROFILE);
        await user.addRelative(FIRST_PHONE);
        await user.checkIn();

        await api
            .post('/dev/clock')
            .send({ advanceMinutes: ALERT_DELAY_MINUTES });

        expect((await user.getMe()).status).toBe('alerted');
        await waitUntil(async () => (await listSms()).length === 2);
        expect(await listSms()).toContainEqual({
            to: `${FIRST_PHONE}@sms.munan.test`,
            text: expect.stringContaining('has not confirmed'),
        });
    });

    it('keeps its clock across a restart', async () => {
        const { server, api } = await startDevServer();
        const { body } = await api
            .post('/dev/clock')
            .send({ advanceMinutes: DAY_MINUTES });
        await server.kill('SIGTERM');

        const { serverTime } = await (await startDevServer()).user.getMe();

        expect(new Date(serverTime).getTime()).toBeGreaterThan(
            Date.parse(body.serverTime),
        );
    });

    it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
        const otherServer = new LoopbackHttpServer(() => ({ statusCode: 404 }));
        await otherServer.start();

        const server = ServerProcess.spawnDev({
            DATABASE_URL: `${otherServer.url.replace('http', 'postgres')}/munan`,
        });

        expect(await server.exitCode).toBe(1);
        expect(server.output).toMatch(
            /^Cannot connect to PostgreSQL.*DATABASE_URL\.\n$/,
        );
        await otherServer.stop();
    });
});
