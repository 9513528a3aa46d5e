import { en } from '@/src/i18n/en';
import { advanceTime, buildInstant } from '@/test/clock';
import { readStorageEntries } from '@/test/device';
import {
    buildJoinedGroup,
    buildMember,
    buildOwnedGroup,
} from '@/test/factories';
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
    pressButton,
    queryButton,
    queryHeading,
} from '@/test/interactions';
import { openGroupDetail } from '@/test/open-screen';
import { screen } from '@testing-library/react-native';

describe('an owner', () => {
    it.each([
        [{ status: 'ok' }, 'Confirmed 12:40 PM, OK'],
        [{ status: 'overdue' }, 'Confirmed 12:40 PM, Overdue'],
        [
            { status: 'alerted', lastCheckInAt: buildInstant('21:30', 5) },
            'Confirmed 9:30 PM on Jan 5, Alerted',
        ],
        [{ status: 'paused' }, 'Confirmed 12:40 PM, Paused'],
        [
            { status: 'paused', lastCheckInAt: null },
            'No check-in yet, Not started',
        ],
    ] as const)(
        'sees the member %j as "%s"',
        async (overrides, expectedLabel) => {
            await openGroupDetail(
                buildOwnedGroup({ members: [buildMember(overrides)] }),
            );

            expect(
                queryButton(`Park Okja, ${expectedLabel}`),
            ).toBeOnTheScreen();
        },
    );

    it('sees how many members need attention', async () => {
        const statusCounts = {
            ok: 4,
            overdue: 2,
            alerted: 1,
            paused: 1,
            notStarted: 0,
        };

        await openGroupDetail(
            buildOwnedGroup({ memberCount: 8, statusCounts }),
        );

        expect(screen.getByText('3 need attention')).toBeOnTheScreen();
    });
});

describe('an owned group', () => {
    beforeEach(() => openGroupDetail(buildOwnedGroup()));

    it('shows a changed status within 10 seconds', async () => {
        mockResponse(
            'GET /groups/group-1',
            buildOwnedGroup({ members: [buildMember({ status: 'alerted' })] }),
        );

        await advanceTime(10_000);

        expect(queryButton(/^Park Okja.*Alerted$/)).toBeOnTheScreen();
    });

    it('says how old its statuses are when a refresh fails', async () => {
        setNetworkAvailable(false);

        await advanceTime(10_000);

        expect(screen.getByText(/Last updated 2:00 PM/)).toBeOnTheScreen();
    });

    it('is not stored on the device', async () => {
        expect(String(await readStorageEntries())).not.toContain('Park Okja');
    });

    it('can be renamed', async () => {
        const renamedGroup = buildOwnedGroup({ name: 'Mapo east' });
        mockResponse('PATCH /groups/group-1', renamedGroup);
        mockResponse('GET /groups/group-1', renamedGroup);
        await pressButton(en.groupDetail.rename);

        await enterText('Group name', 'Mapo east');
        await pressButton('Save');

        expect(getRequestBodies('PATCH /groups/group-1')).toEqual([
            { name: 'Mapo east' },
        ]);
        expect(queryHeading('Mapo east')).toBeOnTheScreen();
    });

    it('loses a member after the owner confirms the removal', async () => {
        mockResponse('DELETE /memberships/membership-2');
        mockResponse(
            'GET /groups/group-1',
            buildOwnedGroup({ memberCount: 0, members: [] }),
        );
        await pressButton(/^Park Okja/);
        await pressButton(en.groupDetail.remove);

        await pressButton(en.groupDetail.removeConfirm);

        expect(getRequests('DELETE /memberships/membership-2')).toHaveLength(1);
        expect(queryHeading(en.groupDetail.emptyTitle)).toBeOnTheScreen();
    });

    it('leaves the list after the owner confirms its deletion', async () => {
        mockResponse('DELETE /groups/group-1');
        delayResponse('GET /groups');
        await pressButton('Delete group');

        await pressButton('Delete');

        expect(getRequests('DELETE /groups/group-1')).toHaveLength(1);
        expect(queryHeading(en.groups.emptyTitle)).toBeOnTheScreen();
    });
});

describe('a group of 80 members', () => {
    beforeEach(async () => {
        const members = Array.from({ length: 80 }, (_, index) =>
            buildMember({
                id: `membership-${index}`,
                displayName: `Member ${index}`,
            }),
        );
        await openGroupDetail(buildOwnedGroup({ memberCount: 80, members }));
    });

    it('renders only its first rows', () => {
        expect(screen.getByText('Member 0')).toBeOnTheScreen();
        expect(screen.queryByText('Member 79')).toBeNull();
    });

    it('can be searched', async () => {
        await enterText(en.groupDetail.search, '79');

        expect(screen.getByText(/^Member \d+$/)).toHaveTextContent('Member 79');
    });

    it('says when no name matches the search', async () => {
        await enterText(en.groupDetail.search, 'Okja');

        expect(screen.getByText(en.groupDetail.noMatch)).toBeOnTheScreen();
    });
});

describe('a member', () => {
    beforeEach(() => openGroupDetail(buildJoinedGroup()));

    it('sees the owner and the size, and no owner action', () => {
        expect(screen.getByText('Lee Hana')).toBeOnTheScreen();
        expect(screen.getByText('4 members')).toBeOnTheScreen();
        expect(queryButton(/Invite|Rename|Delete/)).toBeNull();
    });

    it('sees the row that the owner sees', () => {
        expect(screen.getByText('Grandma Kim')).toBeOnTheScreen();
        expect(screen.getByText('Confirmed 1:00 PM')).toBeOnTheScreen();
    });

    it('can change the display name', async () => {
        const membership = { id: 'membership-9', displayName: 'Sunja' };
        mockResponse('PATCH /memberships/membership-9', membership);
        mockResponse('GET /groups/group-2', buildJoinedGroup({ membership }));
        await pressButton(en.groupDetail.changeName);

        await enterText(en.groupDetail.displayName, 'Sunja');
        await pressButton('Save');

        expect(getRequestBodies('PATCH /memberships/membership-9')).toEqual([
            { displayName: 'Sunja' },
        ]);
        expect(screen.getByText('Sunja')).toBeOnTheScreen();
    });

    it('can leave after confirming', async () => {
        mockResponse('DELETE /memberships/membership-9');
        delayResponse('GET /groups');
        await pressButton('Leave group');

        await pressButton('Leave');

        expect(getRequests('DELETE /memberships/membership-9')).toHaveLength(1);
        expect(queryHeading(en.groups.emptyTitle)).toBeOnTheScreen();
    });

    it('is told when the group is gone', async () => {
        mockErrorResponse('GET /groups/group-2', 404, { code: 'NOT_FOUND' });

        await advanceTime(10_000);

        expect(queryHeading(en.groupDetail.goneTitle)).toBeOnTheScreen();
    });
});
