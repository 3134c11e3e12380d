import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{src,dev,openapi}/**/__tests__/*.test.ts'],
        // Tests create databases and start processes, which is slow on a loaded CI host.
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 30_000 } },
    },
});
