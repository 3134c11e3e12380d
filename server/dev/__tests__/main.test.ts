import { expect } from 'vitest';

import { test } from '../../testing/fixtures.js';
import { startServerProcess } from '../../testing/server-process.js';
import { dropDatabase } from '../database-admin.js';

const NODE_ARGUMENTS = ['--import', 'tsx', 'dev/main.ts'];

test('creates and migrates a missing database', async ({ sandbox }) => {
    await dropDatabase(sandbox.config.DATABASE_URL);

    const { url, stop } = await startServerProcess(sandbox, NODE_ARGUMENTS);
    const headers = { 'X-Device-Id': crypto.randomUUID() };
    const response = await fetch(`${url}/garden`, { headers }).finally(stop);

    expect(response.status).toBe(200);
});

test('exits with one line of advice when PostgreSQL is unreachable', async ({ sandbox }) => {
    const socketDirectory = encodeURIComponent(sandbox.directory);
    const DATABASE_URL = `postgres://localhost/perennial?host=${socketDirectory}`;
    const environment = { ...sandbox.environment, DATABASE_URL };

    await expect(startServerProcess({ ...sandbox, environment }, NODE_ARGUMENTS)).rejects.toThrow(
        /code 1: .*Cannot connect to PostgreSQL.*set DATABASE_URL.*\n$/
    );
});
