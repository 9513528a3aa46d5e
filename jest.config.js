// Expected clock times must not depend on the machine's time zone.
process.env.TZ = 'Asia/Seoul';

const sharedOptions = {
    roots: ['<rootDir>/src'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-reanimated/jest/resolver',
    clearMocks: true,
};

const ADAPTER_DIRECTORY = '<rootDir>/src/services/expo/';

function createAdapterProject(platform) {
    return {
        ...sharedOptions,
        displayName: `${platform} adapters`,
        preset: `jest-expo/${platform}`,
        testMatch: [`${ADAPTER_DIRECTORY}**/*.test.ts`],
    };
}

module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            ...sharedOptions,
            displayName: 'app',
            preset: 'jest-expo/ios',
            roots: ['<rootDir>/src', '<rootDir>/dev/fakes'],
            testMatch: ['**/*.test.{ts,tsx}'],
            testPathIgnorePatterns: [ADAPTER_DIRECTORY],
            setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        },
        createAdapterProject('ios'),
        createAdapterProject('android'),
    ],
};
