import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);

jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    getUIRuntimeHolder: () => ({}),
}));

jest.mock('expo-crypto', () => ({
    randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-font', () => ({
    useFonts: () => [true, null],
    isLoaded: () => true,
}));

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));

jest.mock('expo-localization', () => ({
    getLocales: jest.fn(() => [{ languageCode: 'en' }]),
    getCalendars: () => [{ timeZone: 'Asia/Seoul' }],
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
