import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = Number(process.env.E2E_PREVIEW_PORT ?? 8181);
const serverPort = Number(process.env.E2E_SERVER_PORT ?? 3181);
const serverUrl = `http://localhost:${serverPort}`;

export default defineConfig({
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    workers: '75%',
    reporter: 'list',
    projects: [
        { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    ],
    use: {
        baseURL: `http://localhost:${previewPort}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
    webServer: [
        {
            command: `npm run dev:app -- --port ${previewPort}`,
            env: { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_OFFLINE: '1' },
            port: previewPort,
            reuseExistingServer: !process.env.CI,
        },
        {
            command: 'npm run dev:server',
            env: { PORT: String(serverPort) },
            url: `${serverUrl}/health`,
            reuseExistingServer: !process.env.CI,
        },
    ],
});
