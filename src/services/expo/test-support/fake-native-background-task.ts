import { installNativeModule } from './install-native-module';

const STATUS_AVAILABLE = 2;

export const nativeBackgroundTask = {
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: jest.fn(),
};

installNativeModule('ExpoBackgroundTask', nativeBackgroundTask);
