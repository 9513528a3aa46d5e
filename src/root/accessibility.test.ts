import { lockKeychain } from '@/test/device';
import {
    buildJoinedGroup,
    buildOwnedGroup,
    INVITE,
    INVITE_PREVIEW,
} from '@/test/factories';
import { mockResponse } from '@/test/http-mock';
import { enterText, openTab, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { screen } from '@testing-library/react-native';

/** Lists the role and label of each control that lacks one of them. */
function findUnlabelledControls() {
    const controls = screen.container
        .queryAll(
            ({ type, props }) =>
                type === 'TextInput' || props.onClick !== undefined,
        )
        // A Pressable that is not accessible only extends another's touch area.
        .filter(({ props }) => props.accessible !== false)
        .map(({ type, props }) => ({
            role:
                type === 'TextInput'
                    ? 'textbox'
                    : (props.role ?? props.accessibilityRole),
            label: props['aria-label'] ?? props.accessibilityLabel,
        }));
    expect(controls).not.toHaveLength(0);
    return controls.filter(({ role, label }) => !role || !label);
}

// Each entry has a screen or sheet, its tab and the buttons that lead to it.
const NAVIGATION_PATHS: [string, string, RegExp[]][] = [
    ['Home', 'Home', []],
    ['Get help', 'Home', [/^Get help/]],
    ['the emergency countdown', 'Home', [/^Get help/, /^Text my relatives/]],
    ['Relatives', 'Relatives', []],
    ['the relative editor', 'Relatives', [/^Add relative/]],
    ['Delete relative', 'Relatives', [/^Delete/]],
    ['Groups', 'Groups', []],
    ['Create group', 'Groups', [/^Create group/]],
    ['an owned group', 'Groups', [/^Mapo/]],
    ['a group member', 'Groups', [/^Mapo/, /^Park Okja/]],
    ['Rename group', 'Groups', [/^Mapo/, /^Rename/]],
    ['Invite', 'Groups', [/^Mapo/, /^Invite/]],
    ['a joined group', 'Groups', [/^Block 5/]],
    ['Settings', 'Settings', []],
    ['My info', 'Settings', [/^My info/]],
    ['Sleep hours', 'Settings', [/^Sleep hours/]],
    ['Pause', 'Settings', [/^Pause/]],
    ['Sign out', 'Settings', [/^Sign out/]],
    ['Delete account', 'Settings', [/^Delete account/]],
];

describe('every control has a role and a label', () => {
    it.each(NAVIGATION_PATHS)(
        'on %s',
        async (_screenName, tab, buttonLabels) => {
            await renderApp({
                groups: [
                    buildOwnedGroup({ memberCount: 80 }),
                    buildJoinedGroup(),
                ],
            });
            mockResponse('POST /invites', INVITE);

            await openTab(tab);
            for (const label of buttonLabels) {
                await pressButton(label);
            }

            expect(findUnlabelledControls()).toEqual([]);
        },
    );

    it('on Join group', async () => {
        await renderApp();
        mockResponse(`GET /invites/${INVITE.code}`, INVITE_PREVIEW);

        await openTab('Groups');
        await pressButton('Join group');
        await enterText('Invite code', INVITE.code);

        expect(findUnlabelledControls()).toEqual([]);
    });

    it('on Sign-in', async () => {
        await renderApp({ isSignedIn: false });

        expect(findUnlabelledControls()).toEqual([]);
    });

    it('on the unreadable session screen', async () => {
        lockKeychain();

        await renderApp();

        expect(findUnlabelledControls()).toEqual([]);
    });
});
