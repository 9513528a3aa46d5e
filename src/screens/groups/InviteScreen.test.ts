import { en } from '@/src/i18n/en';
import { services } from '@/test/device';
import { buildOwnedGroup, INVITE } from '@/test/factories';
import {
    getRequestBodies,
    mockResponse,
    setNetworkAvailable,
} from '@/test/http-mock';
import { pressButton } from '@/test/interactions';
import { openGroupDetail } from '@/test/open-screen';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
    await openGroupDetail(buildOwnedGroup());
    mockResponse('POST /invites', INVITE);
    await pressButton('Invite');
});

describe('an invite', () => {
    it('is requested once for the group', () => {
        expect(getRequestBodies('POST /invites')).toEqual([
            { groupId: 'group-1' },
        ]);
    });

    it('shows its code and expiry', () => {
        expect(screen.getByText('K7QM-4XPD')).toBeOnTheScreen();
        expect(
            screen.getByText('Valid until Jan 15, 2:00 PM'),
        ).toBeOnTheScreen();
    });

    it('is shared with the group name, the steps, the expiry and the code', async () => {
        await pressButton(en.invite.share);

        expect(services.systemActions.openShareSheet).toHaveBeenCalledWith(
            expect.stringMatching(
                /Mapo seniors.*Join group.*Jan\s15, 2:00\sPM.*K7QM-4XPD$/s,
            ),
        );
    });

    it('can be followed by the next code', async () => {
        mockResponse('POST /invites', { ...INVITE, code: 'ABCD2345' });

        await pressButton(en.invite.next);

        expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
    });

    it('stays on screen when the next code cannot be fetched', async () => {
        setNetworkAvailable(false);

        await pressButton(en.invite.next);

        expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
        expect(screen.getByText('K7QM-4XPD')).toBeOnTheScreen();
    });
});
