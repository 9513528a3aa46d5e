import { en } from '@/src/i18n/en';
import { advanceTime, TEST_START_TIME } from '@/test/clock';
import {
    buildAlert,
    buildAlertedUser,
    buildCheckedInUser,
    buildRecipient,
} from '@/test/factories';
import {
    getRequests,
    mockErrorResponse,
    mockUserResponse,
} from '@/test/http-mock';
import { pressButton, queryButton } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const RESOLUTION_ROUTE = 'POST /alerts/alert-1/resolution-sms';
const OFFER_LABEL = /^Tell them I’m OK/;

function buildResolvedUser(canSendResolutionSms: boolean) {
    return buildCheckedInUser({
        lastAlert: buildAlert({
            resolvedAt: TEST_START_TIME,
            canSendResolutionSms,
            recipients: [
                buildRecipient(),
                buildRecipient({
                    relativeId: 'relative-2',
                    name: 'Junho',
                    status: 'failed',
                    sentAt: null,
                }),
            ],
        }),
    });
}

beforeEach(async () => {
    await renderApp({ user: buildAlertedUser() });
    mockUserResponse('POST /checkins', buildResolvedUser(true));
    mockUserResponse(RESOLUTION_ROUTE, buildResolvedUser(false));
    await pressButton('Confirm');
});

describe('"Tell them I’m OK"', () => {
    it('names only the relatives whose alert was sent', () => {
        expect(
            screen.getByText('Minji was texted and may be worried.'),
        ).toBeOnTheScreen();
    });

    it('sends nothing until the user agrees', async () => {
        await pressButton(OFFER_LABEL);

        await advanceTime(10_000);

        expect(getRequests(RESOLUTION_ROUTE)).toEqual([]);
    });

    it('sends one request and withdraws the offer', async () => {
        await pressButton(OFFER_LABEL);

        await pressButton(en.resolution.send);

        expect(getRequests(RESOLUTION_ROUTE)).toHaveLength(1);
        expect(queryButton(OFFER_LABEL)).toBeNull();
    });

    it('explains a refusal', async () => {
        mockErrorResponse(RESOLUTION_ROUTE, 409, {
            code: 'RESOLUTION_SMS_UNAVAILABLE',
        });
        await pressButton(OFFER_LABEL);

        await pressButton(en.resolution.send);

        expect(
            screen.getByText(en.errors.codes.RESOLUTION_SMS_UNAVAILABLE),
        ).toBeOnTheScreen();
    });

    it('stays dismissed after a restart', async () => {
        await pressButton(OFFER_LABEL);
        await pressButton(en.resolution.dismiss);

        await restartApp();

        expect(queryButton(OFFER_LABEL)).toBeNull();
    });
});
