const ESM_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom',
    'nativewind',
    'uuid',
    'p-limit',
    'yocto-queue',
];

const sharedConfig = {
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    moduleNameMapper: {
        '\\.css$': '<rootDir>/test/empty-module.js',
        '^lucide-react-native/icons/(.*)$':
            '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        '^@/(.*)$': '<rootDir>/$1',
    },
};

// `.test.tsx` files run under both phone presets; `.test.ts` files run in plain Node.
function createPhoneProject(platform) {
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/__tests__/**/*.test.tsx'],
        setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts', '<rootDir>/test/setup.ts'],
    };
}

module.exports = {
    testTimeout: 60_000,
    // Without a limit, Jest has to force long-running workers to exit on Node 24.
    workerIdleMemoryLimit: '1GB',
    projects: [
        createPhoneProject('ios'),
        createPhoneProject('android'),
        {
            ...sharedConfig,
            displayName: 'node',
            testMatch: ['**/__tests__/**/*.test.ts'],
            setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        },
    ],
};
