import type { SystemActions } from '@/src/services/system-actions';
import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';
import { Appearance, Share } from 'react-native';

export function createExpoSystemActions(): SystemActions {
    return {
        async openSettings(): Promise<void> {
            await Linking.openSettings();
        },
        async openDialer(phoneNumber): Promise<void> {
            await Linking.openURL(`tel:${phoneNumber}`);
        },
        async openSmsComposer(phoneNumbers, text): Promise<void> {
            await SMS.sendSMSAsync(phoneNumbers, text);
        },
        async openShareSheet(message): Promise<void> {
            await Share.share({ message });
        },
        setNativeTheme(theme): void {
            Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
        },
    };
}
