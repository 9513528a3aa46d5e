import { en } from '@/src/i18n/en';
import { advanceTime, buildInstant, TEST_START_TIME } from '@/test/clock';
import { buildRelative, buildRelatives } from '@/test/factories';
import {
    delayResponse,
    getRequests,
    mockErrorResponse,
    mockResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import {
    openTab,
    pressButton,
    queryButton,
    queryHeading,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const RESEND_ROUTE = 'POST /relatives/relative-1/resend-intro';
const DELETE_ROUTE = 'DELETE /relatives/relative-1';
const EMPTY_TITLE = 'No relatives yet – alerts cannot be sent';

const RELATIVE_WITH_QUEUED_INTRO = buildRelative({
    lastSms: { kind: 'intro', status: 'queued', createdAt: TEST_START_TIME },
});

async function openList(relatives = [buildRelative()]) {
    await renderApp({ relatives });
    await openTab('Relatives');
}

describe('the list', () => {
    it('shows the name, relation and masked number', async () => {
        await openList();

        expect(screen.getByText('Minji')).toBeOnTheScreen();
        expect(screen.getByText('Family · 010-****-5678')).toBeOnTheScreen();
    });

    it('says that alerts cannot be sent when it is empty', async () => {
        await openList([]);

        expect(queryHeading(EMPTY_TITLE)).toBeOnTheScreen();
    });

    it.each([0, 1, 2])(
        'offers Add with %i relatives',
        async (relativeCount) => {
            await openList(buildRelatives(relativeCount));

            expect(queryButton('Add relative')).toBeOnTheScreen();
        },
    );

    it('hides Add with 3 relatives', async () => {
        await openList(buildRelatives(3));

        expect(queryButton('Add relative')).toBeNull();
        expect(screen.getByText(en.relatives.limitReached)).toBeOnTheScreen();
    });

    it('shows a loading state, not the empty state, before the first response', async () => {
        delayResponse('GET /relatives');

        await openList();

        expect(screen.getByText(en.common.loading)).toBeOnTheScreen();
    });

    it('loads with Try again after a failure', async () => {
        setNetworkAvailable(false);
        await openList();
        setNetworkAvailable(true);

        await pressButton(en.common.retry);

        expect(screen.getByText('Minji')).toBeOnTheScreen();
    });

    it('stays on screen with its age when a refresh fails', async () => {
        await openList();
        setNetworkAvailable(false);

        await advanceTime(10_000);

        expect(screen.getByText('Minji')).toBeOnTheScreen();
        expect(screen.getByText(/Last updated 2:00 PM/)).toBeOnTheScreen();
    });
});

describe('the latest text', () => {
    it.each([
        ['intro', 'queued', 'Intro is being sent…'],
        ['intro', 'sent', 'Intro sent Jan 8'],
        ['intro', 'failed', 'Intro could not be sent'],
        ['missed', 'failed', 'Alert could not be sent'],
    ] as const)(
        'of kind %s and status %s reads "%s"',
        async (kind, status, expectedLabel) => {
            await openList([
                buildRelative({
                    lastSms: { kind, status, createdAt: TEST_START_TIME },
                }),
            ]);

            expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
        },
    );

    it('is reported as missing when no intro was sent', async () => {
        await openList([buildRelative({ lastSms: null })]);

        expect(screen.getByText(en.relatives.noIntro)).toBeOnTheScreen();
    });

    it('changes from sending to sent within 2 seconds', async () => {
        await openList([RELATIVE_WITH_QUEUED_INTRO]);
        mockResponse('GET /relatives', [buildRelative()]);

        await advanceTime(2000);

        expect(screen.getByText('Intro sent Jan 2')).toBeOnTheScreen();
    });
});

describe('Resend intro', () => {
    beforeEach(() => openList());

    it('sends one request and says so', async () => {
        mockResponse(RESEND_ROUTE, RELATIVE_WITH_QUEUED_INTRO);

        await pressButton('Resend intro, Minji');

        expect(getRequests(RESEND_ROUTE)).toHaveLength(1);
        expect(
            screen.getByText('Sending Minji the intro again.'),
        ).toBeOnTheScreen();
    });

    it('says when it is possible again after a refusal', async () => {
        mockErrorResponse(RESEND_ROUTE, 429, {
            code: 'INTRO_RESEND_TOO_SOON',
            retryAt: buildInstant('09:00', 9),
        });

        await pressButton('Resend intro, Minji');

        expect(
            screen.getByText(
                'You can resend the intro after 9:00 AM tomorrow.',
            ),
        ).toBeOnTheScreen();
    });

    it('explains the daily limit', async () => {
        mockErrorResponse(RESEND_ROUTE, 429, { code: 'INTRO_LIMIT_REACHED' });

        await pressButton('Resend intro, Minji');

        expect(
            screen.getByText(en.errors.codes.INTRO_LIMIT_REACHED),
        ).toBeOnTheScreen();
    });
});

describe('Delete', () => {
    it('sends nothing when the user cancels', async () => {
        await openList();
        await pressButton('Delete, Minji');

        await pressButton('Cancel');

        expect(getRequests(DELETE_ROUTE)).toEqual([]);
    });

    it('removes the relative after confirmation', async () => {
        await openList();
        mockResponse(DELETE_ROUTE);
        delayResponse('GET /relatives');
        await pressButton('Delete, Minji');

        await pressButton('Delete');

        expect(queryHeading(EMPTY_TITLE)).toBeOnTheScreen();
    });

    it('warns about the last relative', async () => {
        await openList();

        await pressButton('Delete, Minji');

        expect(
            screen.getByText(en.relatives.deleteLastWarning),
        ).toBeOnTheScreen();
    });

    it('does not warn while another relative remains', async () => {
        await openList(buildRelatives(2));

        await pressButton('Delete, Minji');

        expect(screen.queryByText(en.relatives.deleteLastWarning)).toBeNull();
    });

    it('shows a failure and keeps the relative', async () => {
        await openList();
        await pressButton('Delete, Minji');
        setNetworkAvailable(false);

        await pressButton('Delete');

        expect(
            screen.getByRole('alert', { name: /can’t be reached/ }),
        ).toBeOnTheScreen();
        expect(screen.getByText('Minji')).toBeOnTheScreen();
    });
});
