import { nativeSms } from './test-support/fake-native-sms';
import { Appearance, Linking, Share } from 'react-native';
import { createExpoSystemActions } from './expo-system-actions';

const systemActions = createExpoSystemActions();

it('opens the system settings of the app', async () => {
    await systemActions.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the dialer with a tel URL', async () => {
    await systemActions.openDialer('119');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:119');
});

it('opens the SMS composer with every recipient', async () => {
    const phoneNumbers = ['+821012345678', '+821022223333'];

    await systemActions.openSmsComposer(phoneNumbers, '도와주세요');

    expect(nativeSms.sendSMSAsync).toHaveBeenCalledWith(
        phoneNumbers,
        '도와주세요',
        {},
    );
});

it('shares text as the message, since Android ignores the url', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

    await systemActions.openShareSheet('K7QM 4XPD');

    expect(share).toHaveBeenCalledWith({ message: 'K7QM 4XPD' });
});

it.each([
    ['system', 'auto'],
    ['light', 'light'],
    ['dark', 'dark'],
] as const)('maps the theme %s to the color scheme %s', (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemActions.setNativeTheme(theme);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
});
