import type { Settings } from '../settings';

export const TEST_SETTINGS: Settings = {
    apiUrl: 'https://api.example.com',
    googleIosClientId: '1-ios.apps.googleusercontent.com',
    googleWebClientId: '1-web.apps.googleusercontent.com',
    appleServicesId: 'com.example.munan.sign-in',
};
