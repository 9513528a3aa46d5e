import { registerApp } from '@/src/root/register-app';
import { createExpoDeviceServices } from '@/src/services/expo/create-expo-services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { browserServices } from './browser-services';
import { ContactSheet } from './panel/ContactSheet';
import { DevPanel } from './panel/DevPanel';
import { PushRelay } from './panel/PushRelay';
import { testIdentityProvider } from './test-logins';

const isBrowser = Platform.OS === 'web';
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp(
    {
        apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:3000`,
        services: {
            ...(isBrowser ? browserServices : createExpoDeviceServices()),
            identityProvider: testIdentityProvider,
        },
    },
    <>
        <DevPanel isBrowser={isBrowser} />
        {isBrowser && <ContactSheet />}
        {isBrowser && <PushRelay />}
    </>,
);
