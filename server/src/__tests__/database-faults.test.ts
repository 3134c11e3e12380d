import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { ApiClient } from '../../testing/api-client.js';
import { getOutcome, startInstance } from '../../testing/fixtures.js';
import { HAS_POSTGRES_BINARIES, startPostgresCluster } from '../../testing/postgres-cluster.js';
import { createSandbox } from '../../testing/sandbox.js';
import { DAY_MS } from '../time.js';

const DEVICE_COUNT = 12;
const PETAL_COUNT = 20;

/** Repeats a request after a server error, as the app and the partners do. */
async function sendWithRetry(sendRequest) {
    const response = await vi.waitUntil(
        () => sendRequest().then((attempt) => !attempt.serverError && attempt),
        { timeout: 30_000 }
    );
    expect(response.ok).toBe(true);
    return response;
}

async function runDeviceWorkload(api, uploadKey, deviceIndex) {
    for (let dayIndex = 0; dayIndex < PETAL_COUNT; dayIndex++) {
        const localDate = new Date(Date.now() - dayIndex * DAY_MS).toISOString().slice(0, 10);
        await sendWithRetry(() => api.post('/petals', { localDate }));
        // Each device starts ordering at a different step, so the crash interrupts every kind.
        if (dayIndex >= deviceIndex) {
            const { body } = await sendWithRetry(() => api.postOrder(uploadKey));
            await sendWithRetry(() => api.sendEvent('payment.succeeded', body.serverOrderId));
        }
    }
}

// In CI, missing binaries fail these tests instead of skipping them.
describe.runIf(HAS_POSTGRES_BINARIES || process.env.CI)('when PostgreSQL crashes', () => {
    let cluster, sandbox;

    beforeAll(async () => {
        cluster = await startPostgresCluster();
        sandbox = await createSandbox(cluster.url);
    });

    afterAll(async () => {
        await sandbox.remove().finally(cluster.remove);
    });

    test('GET /health reports the outage and the recovery', async () => {
        const { api } = await startInstance(sandbox);
        const getHealth = () => api.get('/health').then(getOutcome);

        await cluster.crash();
        await expect.poll(getHealth).toBe('503 service_unavailable');

        await cluster.start();
        await expect.poll(getHealth).toBe('200');
    });

    test('no order, payment or petal is lost or doubled under load', async () => {
        const { url, readLog } = await startInstance(sandbox);
        const clients = Array.from(
            { length: DEVICE_COUNT },
            () => new ApiClient(url, sandbox.config, randomUUID())
        );
        const uploadKeys = await Promise.all(clients.map((api) => api.uploadPhoto()));

        const workloads = clients.map((api, index) =>
            runDeviceWorkload(api, uploadKeys[index], index)
        );
        await expect.poll(readLog).toContain('/webhooks');
        await cluster.crash();
        await expect.poll(readLog).toContain('service_unavailable');
        await cluster.start();
        await Promise.all(workloads);

        for (const api of clients) {
            expect(await api.listOrders()).toMatchObject([{ status: 'paid' }]);
            expect((await api.get('/garden')).body.petals).toBe(PETAL_COUNT);
        }
    });
});
