import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config.ts';

const { name, slug, scheme, ios, android } = productionConfig;

// This root only serves JavaScript. Native builds use the production config.
const config: ExpoConfig = {
    name,
    slug,
    scheme,
    platforms: ['ios', 'android', 'web'],
    ios: { bundleIdentifier: ios?.bundleIdentifier },
    android: { package: android?.package },
    web: { favicon: '../assets/images/icon.png' },
};

export default config;
