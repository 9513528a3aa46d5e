import { Platform } from 'react-native';

/** Defines a suite only in the Jest project of `platform`. */
export function describeOnPlatform(
    platform: 'ios' | 'android',
    title: string,
    defineTests: () => void,
): void {
    if (Platform.OS === platform) {
        describe(`${title} on ${platform}`, defineTests);
    }
}
