import { describe, expect, it, onTestFinished } from 'vitest';
import { REJECTED_NUMBER } from '../../dev/loopback/smtp-gateway.js';
import {
    ALERT_DELAY_MINUTES,
    buildRelative,
    FIRST_PHONE,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const PERSONAL_DATA =
    /Sunja|Minsu|1012345678|1234-5678|1020000001|01000000000|push-token|oauth-code|eyJ/;

const server = setUpTestServer({ LOG_LEVEL: 'debug' });

/** Returns a pattern that matches the session token and the invite code. */
async function runUserJourney() {
    const user = await server.createUser([FIRST_PHONE, REJECTED_NUMBER]);
    const code = await user.createInviteCode((await user.createGroup()).id);
    await user.request('get', `/invites/${code}`);
    await server.api.get('/auth/google/callback?code=oauth-code');
    await user.request('patch', '/me').type('json').send('{"name":"Sunja"');
    await user.setPushToken('push-token');
    await user.checkIn();
    await server.advanceTime(ALERT_DELAY_MINUTES);
    await server.waitForJobs();
    return new RegExp(`${user.session.sessionToken}|${code}`);
}

describe('the log', () => {
    it('holds no token, name or phone number', async () => {
        const credentials = await runUserJourney();

        expect(server.logOutput).toContain('"route":"/invites/:code"');
        expect(server.logOutput).toContain('SMS attempt failed');
        expect(server.logOutput).not.toMatch(PERSONAL_DATA);
        expect(server.logOutput).not.toMatch(credentials);
    });

    it('holds no parameter or row of a failed query', async () => {
        const user = await server.createUser();
        await server.runQuery(
            'alter table relatives add constraint always_fails check (false)',
        );
        onTestFinished(async () => {
            await server.runQuery(
                'alter table relatives drop constraint always_fails',
            );
        });

        const response = await user.request(
            'post',
            '/relatives',
            buildRelative(),
        );

        expect(response.body).toEqual({
            code: 'INTERNAL_ERROR',
            message: 'Internal server error',
        });
        expect(server.logOutput).toContain('always_fails');
        expect(server.logOutput).not.toMatch(PERSONAL_DATA);
    });
});

describe('a response', () => {
    it('forbids HTTP caches to store it', async () => {
        const user = await server.signIn();

        const response = await user.request('get', '/relatives');

        expect(response.headers['cache-control']).toBe('no-store');
    });
});

describe('the job table', () => {
    it('holds no token, name or phone number', async () => {
        await runUserJourney();

        const jobs = await server.runQuery(
            "select name, data, output from pgboss.job where name in ('sms', 'push')",
        );

        expect(new Set(jobs.map((job) => job.name))).toEqual(
            new Set(['sms', 'push']),
        );
        expect(JSON.stringify(jobs)).not.toMatch(PERSONAL_DATA);
    });
});
