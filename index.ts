import { registerApp } from '@/src/root/register-app';
import { createExpoDeviceServices } from '@/src/services/expo/create-expo-services';
import { createExpoIdentityProvider } from '@/src/services/expo/expo-identity-provider';
import { readSettings } from '@/src/services/expo/settings';

const settings = readSettings();

registerApp({
    apiUrl: settings.apiUrl,
    services: {
        ...createExpoDeviceServices(),
        identityProvider: createExpoIdentityProvider(settings),
    },
});
