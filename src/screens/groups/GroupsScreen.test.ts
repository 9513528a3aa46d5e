import { en } from '@/src/i18n/en';
import { advanceTime } from '@/test/clock';
import { buildJoinedGroup, buildOwnedGroup } from '@/test/factories';
import { getRequestBodies, getRequests, mockResponse } from '@/test/http-mock';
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

describe('the group list', () => {
    beforeEach(async () => {
        const statusCounts = {
            ok: 5,
            overdue: 2,
            alerted: 1,
            paused: 0,
            notStarted: 3,
        };
        await renderApp({
            groups: [
                buildOwnedGroup({ memberCount: 11, statusCounts }),
                buildJoinedGroup(),
            ],
        });
        await openTab('Groups');
    });

    it('shows owned and joined groups', () => {
        expect(queryButton('Mapo seniors, 11 members')).toBeOnTheScreen();
        expect(
            queryButton('Block 5, 4 members · shown as Grandma Kim'),
        ).toBeOnTheScreen();
    });

    it('counts an owned group’s statuses, most urgent first', () => {
        const chips = screen.getAllByText(
            /^\d+ (OK|Overdue|Alerted|Paused|Not started)$/,
        );

        expect(chips.flatMap(({ children }) => children)).toEqual([
            '1 Alerted',
            '2 Overdue',
            '3 Not started',
            '5 OK',
        ]);
    });

    it('refreshes every 10 seconds while it is visible', async () => {
        await advanceTime(10_000);

        expect(getRequests('GET /groups')).toHaveLength(2);
    });

    it('does not refresh behind another tab', async () => {
        await openTab('Home');

        await advanceTime(20_000);

        expect(getRequests('GET /groups')).toHaveLength(1);
    });
});

describe('a user without groups', () => {
    beforeEach(async () => {
        await renderApp();
        await openTab('Groups');
    });

    it('is told what groups are for', () => {
        expect(screen.getByText(en.groups.emptyMessage)).toBeOnTheScreen();
    });

    it('creates a group and arrives at its empty member list', async () => {
        const group = buildOwnedGroup({ memberCount: 0, members: [] });
        mockResponse('POST /groups', group);
        mockResponse('GET /groups/group-1', group);
        await pressButton('Create group');

        await enterText('Group name', 'Mapo seniors');
        await pressButton('Create group');

        expect(getRequestBodies('POST /groups')).toEqual([
            { name: 'Mapo seniors' },
        ]);
        expect(queryHeading(en.groupDetail.emptyTitle)).toBeOnTheScreen();
    });

    it('cannot create a group without a name', async () => {
        await pressButton('Create group');

        await pressButton('Create group');

        expect(
            queryFieldError('Group name', en.fields.nameErrors.empty),
        ).toBeOnTheScreen();
    });
});
