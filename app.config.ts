import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Munan',
    slug: 'munan',
    scheme: 'munan',
    platforms: ['ios', 'android'],
};

export default config;
