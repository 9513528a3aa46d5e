import { en } from '@/src/i18n/en';
import { buildJoinedGroup, INVITE_PREVIEW } from '@/test/factories';
import {
    delayResponse,
    getRequestBodies,
    getRequests,
    mockErrorResponse,
    mockResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import {
    enterText,
    openTab,
    pressButton,
    queryButton,
    queryFieldError,
    queryHeading,
} from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

const CODE_LABEL = 'Invite code';
const LOOKUP_ROUTE = 'GET /invites/K7QM4XPD';

beforeEach(async () => {
    await renderApp();
    mockResponse(LOOKUP_ROUTE, INVITE_PREVIEW);
    await openTab('Groups');
    await pressButton('Join group');
});

describe('a code', () => {
    it('shows the inviter, the group and its size', async () => {
        await enterText(CODE_LABEL, 'K7QM4XPD');

        expect(screen.getByText('Lee Hana')).toBeOnTheScreen();
        expect(queryHeading('Block 5')).toBeOnTheScreen();
        expect(screen.getByText('3 members')).toBeOnTheScreen();
    });

    it.each([
        'k7qm4xpd',
        'K7QM-4XPD',
        ' k7qm 4xpd ',
        'Please join “TEAM-2027” in Munan. K7QM-4XPD',
    ])('is looked up once when it is entered as "%s"', async (text) => {
        await enterText(CODE_LABEL, text);

        expect(getRequests(LOOKUP_ROUTE)).toHaveLength(1);
    });

    it('is refused without a look-up when it is too short', async () => {
        await enterText(CODE_LABEL, 'K7QM4');

        await pressButton(en.joinGroup.checkCode);

        expect(
            queryFieldError(CODE_LABEL, en.joinGroup.wrongLength),
        ).toBeOnTheScreen();
    });

    it.each([
        ['INVITE_NOT_FOUND', 404],
        ['INVITE_EXPIRED', 410],
        ['INVITE_USED', 410],
        ['ALREADY_MEMBER', 409],
        ['RATE_LIMITED', 429],
    ] as const)('gets its own message for %s', async (code, status) => {
        mockErrorResponse(LOOKUP_ROUTE, status, { code });

        await enterText(CODE_LABEL, 'K7QM4XPD');

        expect(
            queryFieldError(CODE_LABEL, en.errors.codes[code]),
        ).toBeOnTheScreen();
        expect(queryButton('Join')).toBeNull();
    });

    it('is checked again after a network error, without joining', async () => {
        setNetworkAvailable(false);
        await enterText(CODE_LABEL, 'K7QM4XPD');
        setNetworkAvailable(true);

        await pressButton(en.joinGroup.checkCode);

        expect(queryHeading('Block 5')).toBeOnTheScreen();
        expect(getRequests('POST /memberships')).toEqual([]);
    });
});

describe('joining', () => {
    beforeEach(() => enterText(CODE_LABEL, 'k7qm-4xpd'));

    it('prefills the display name from My info', () => {
        expect(
            screen.getByLabelText(en.groupDetail.displayName),
        ).toHaveDisplayValue('Kim Sunja');
    });

    it('says that texts go to relatives only', () => {
        expect(screen.getByText(en.groups.memberNote)).toBeOnTheScreen();
    });

    it('posts the changed display name and lists the group', async () => {
        mockResponse('POST /memberships', buildJoinedGroup().membership);
        mockResponse('GET /groups', [buildJoinedGroup()]);
        await enterText(en.groupDetail.displayName, 'Grandma Kim');

        await pressButton('Join');

        expect(getRequestBodies('POST /memberships')).toEqual([
            { code: 'K7QM4XPD', displayName: 'Grandma Kim' },
        ]);
        expect(queryButton(/^Block 5/)).toBeOnTheScreen();
    });

    it.each([
        ['INVITE_USED', 410],
        ['GROUP_FULL', 409],
    ] as const)(
        'explains %s after a successful look-up',
        async (code, status) => {
            mockErrorResponse('POST /memberships', status, { code });

            await pressButton('Join');

            expect(screen.getByText(en.errors.codes[code])).toBeOnTheScreen();
        },
    );

    it('does not change screens when a slow request finishes after the user has left', async () => {
        mockResponse('POST /memberships', buildJoinedGroup().membership);
        const releaseResponse = delayResponse('POST /memberships');
        await pressButton('Join');
        await pressButton(/^Back/);
        await openTab('Settings');

        await releaseResponse();

        expect(queryHeading('Settings')).toBeOnTheScreen();
    });

    it('can be cancelled', async () => {
        await pressButton('Cancel');
        await pressButton(en.unsavedChanges.discard);

        expect(queryHeading(en.groups.emptyTitle)).toBeOnTheScreen();
        expect(getRequests('POST /memberships')).toEqual([]);
    });
});
