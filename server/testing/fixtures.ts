import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';

import type { Response } from 'supertest';
import { test as baseTest, onTestFinished } from 'vitest';

import { createApp } from '../src/app.js';
import type { Config } from '../src/config.js';
import { type Context, createContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { errorResponseSchema } from '../src/http/api-error.js';
import { createLogger } from '../src/logger.js';
import { addMilliseconds } from '../src/time.js';
import { ApiClient } from './api-client.js';
import { createSandbox, type Sandbox } from './sandbox.js';
import { startServerProcess } from './server-process.js';

class FakeClock {
    now = new Date();

    advance(milliseconds: number): void {
        this.now = addMilliseconds(this.now, milliseconds);
    }
}

interface Fixtures {
    sandbox: Sandbox;
    clock: FakeClock;
    logs: object[];
    /** Has an empty database and photo directory, `clock` as its time and `logs` as its output. */
    context: Context;
    /** A client of an in-process server that runs on `context`. */
    api: ApiClient;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from the pattern. */
export const test = baseTest.extend<Fixtures>({
    sandbox: [
        async ({}, use) => {
            const sandbox = await createSandbox();
            await use(sandbox);
            await sandbox.remove();
        },
        { scope: 'file' },
    ],
    clock: ({}, use) => use(new FakeClock()),
    logs: ({}, use) => use([]),
    context: async ({ sandbox, clock, logs }, use) => {
        const context = {
            ...(await createContext(sandbox.config)),
            getNow: () => clock.now,
            logger: createLogger('info', {
                write: (line) => logs.push(JSON.parse(line) as object),
            }),
        };
        const { sequelize } = context.database;
        await migrateDatabase(sequelize);
        await use(context);
        await sequelize.query('DELETE FROM orders; DELETE FROM uploads; DELETE FROM petals');
        await sequelize.close();
        await rm(sandbox.config.PHOTO_DIRECTORY, { recursive: true });
    },
    api: async ({ context }, use) => use(await startApi(context)),
});
/* eslint-enable no-empty-pattern */

/** Serves `context` in this process until the test ends. */
export async function startApi(
    context: Context,
    configOverrides: Partial<Config> = {},
    buildApp = createApp
): Promise<ApiClient> {
    const config = { ...context.config, ...configOverrides };
    const server = buildApp({ ...context, config }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const { port } = server.address() as AddressInfo;
    return new ApiClient(`http://127.0.0.1:${port}`, config, undefined, context.getNow);
}

/** Runs the production entry point in a child process until the test ends. */
export async function startInstance(sandbox: Sandbox, deviceId?: string) {
    const instance = await startServerProcess(sandbox, ['--import', 'tsx', 'src/main.ts']);
    onTestFinished(async () => {
        await instance.stop('SIGKILL');
    });
    return { ...instance, api: new ApiClient(instance.url, sandbox.config, deviceId) };
}

/** Returns the status and error code, such as `404 order_not_found`, or the status alone. */
export function getOutcome(response: Response): string {
    const { data } = errorResponseSchema.safeParse(response.body);
    return data ? `${response.status} ${data.error.code}` : String(response.status);
}
