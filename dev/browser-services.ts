import { showToast } from '@/src/lib/toast';
import type { Services } from '@/src/services/services';
import type { SystemActions } from '@/src/services/system-actions';
import { randomUUID } from 'expo-crypto';
import { FakeBackgroundRefresh } from './fakes/fake-background-refresh';
import { FakeNotificationScheduler } from './fakes/fake-notification-scheduler';
import { FakePushGateway } from './fakes/fake-push-gateway';
import { FakeTokenStorage } from './fakes/fake-token-storage';
import { sheetContactPicker } from './panel/ContactSheet';

async function describeAction(target: string): Promise<void> {
    showToast('info', `On a phone this opens ${target}`);
}

const systemActions: SystemActions = {
    openSettings: () => describeAction('the system settings.'),
    openDialer: (phoneNumber) => describeAction(`a call to ${phoneNumber}.`),
    openSmsComposer: (phoneNumbers, text) =>
        describeAction(`a text to ${phoneNumbers.join(', ')}: ${text}`),
    openShareSheet: (message) => describeAction(`the share sheet: ${message}`),
    setNativeTheme(theme) {
        document.documentElement.style.colorScheme =
            theme === 'system' ? 'light dark' : theme;
    },
};

/** Stand-ins for the device services that a browser does not have. */
export const browserServices = {
    backgroundRefresh: new FakeBackgroundRefresh(),
    contactPicker: sheetContactPicker,
    notificationScheduler: new FakeNotificationScheduler(),
    pushGateway: new FakePushGateway(`preview-${randomUUID()}`),
    systemActions,
    tokenStorage: new FakeTokenStorage(),
} satisfies Omit<Services, 'identityProvider'>;
