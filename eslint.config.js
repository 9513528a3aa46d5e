const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = [
    ['src/root'],
    ['src/screens', 'src/navigation'],
    ['src/components'],
    ['src/features'],
    ['src/lib'],
    ['src/api', 'src/services', 'src/stores', 'src/i18n', 'src/styles'],
];

const importZones = [
    ...LAYERS.slice(1).map((target, index) => ({
        target,
        from: LAYERS.slice(0, index + 1).flat(),
    })),
    {
        target: 'src/components/ui',
        from: [
            'src/features',
            'src/api',
            'src/services',
            'src/stores',
            'src/i18n',
        ],
    },
    { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e'] },
    {
        target: 'src',
        from: 'server',
        except: ['./src/input-rules', './src/push/notification-content.ts'],
    },
];

const TEST_FILES = ['**/*.test.*', '**/test-support/**', 'test/**', 'e2e/**'];

module.exports = defineConfig([
    { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated'] },
    expoConfig,
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            curly: 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': ['error', { zones: importZones }],
            'import/order': [
                'error',
                {
                    groups: [
                        ['builtin', 'external', 'internal'],
                        'parent',
                        'sibling',
                    ],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
]);
