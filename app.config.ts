import type { ExpoConfig } from 'expo/config';
import englishStrings from './assets/locales/en.json' with { type: 'json' };

const APPLICATION_ID = 'kr.munan.app';
const BRAND_COLOR = '#0F6E56';

const config: ExpoConfig = {
    name: 'Munan',
    slug: 'munan',
    version: '1.0.0',
    scheme: 'munan',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    locales: {
        en: './assets/locales/en.json',
        ko: './assets/locales/ko.json',
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: '1',
        usesAppleSignIn: true,
        config: { usesNonExemptEncryption: false },
        entitlements: {
            // The expo-notifications plugin does not add this entitlement.
            'com.apple.developer.usernotifications.time-sensitive': true,
        },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: 1,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon-foreground.png',
            monochromeImage: './assets/images/adaptive-icon-monochrome.png',
            backgroundColor: BRAND_COLOR,
        },
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        // The project template and libraries declare these; none is used.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_CONTACTS',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
        ],
    },
    plugins: [
        'expo-apple-authentication',
        'expo-background-task',
        [
            'expo-contacts',
            {
                contactsPermission:
                    englishStrings.ios.NSContactsUsageDescription,
            },
        ],
        [
            'expo-localization',
            { supportedLocales: ['en', 'ko'], supportsRTL: false },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/images/notification-icon.png',
                color: BRAND_COLOR,
                enableBackgroundRemoteNotifications: true,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-light.png',
                imageWidth: 144,
                backgroundColor: '#F8FAFC',
                dark: {
                    image: './assets/images/splash-dark.png',
                    backgroundColor: '#0B1220',
                },
            },
        ],
    ],
};

export default config;
