import { installNativeModule } from './install-native-module';

export const nativeContacts = {
    requestPermissionsAsync: jest.fn(),
    presentPicker: jest.fn(),
    presentContactPickerAsync: jest.fn(),
};

export class NativeContact {
    static presentPicker = nativeContacts.presentPicker;

    constructor(
        private readonly fullName: string | null,
        private readonly phones: { number: string | null }[],
    ) {}

    async getFullName(): Promise<string | null> {
        return this.fullName;
    }

    async getPhones(): Promise<{ number: string | null }[]> {
        return this.phones;
    }
}

installNativeModule('ExpoContactsNext', {
    Contact: NativeContact,
    requestPermissionsAsync: nativeContacts.requestPermissionsAsync,
});
installNativeModule('ExpoContacts', {
    presentContactPickerAsync: nativeContacts.presentContactPickerAsync,
});
