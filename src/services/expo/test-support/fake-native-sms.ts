import { installNativeModule } from './install-native-module';

export const nativeSms = {
    sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
};

installNativeModule('ExpoSMS', nativeSms);
