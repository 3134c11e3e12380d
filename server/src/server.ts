import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Context } from './context.js';
import { migrateDatabase } from './database/migrator.js';
import { startRetentionJob } from './retention/retention-job.js';
import { MINUTE_MS } from './time.js';

// Allows a 50 MiB upload at 0.5 Mbit/s.
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Migrates the database, then serves `app` and runs retention until SIGINT or SIGTERM. */
export async function runServer(context: Context, app: RequestListener): Promise<void> {
    const { config, database, logger } = context;
    try {
        await migrateDatabase(database.sequelize);
        const server = createServer(
            { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
            app
        );
        await once(server.listen(config.PORT, config.HOST), 'listening');
        const stopRetentionJob = startRetentionJob(context);
        const shutdownSignal = waitForShutdownSignal();
        logger.info({ port: (server.address() as AddressInfo).port }, 'Server listening');

        logger.info({ signal: await shutdownSignal }, 'Server stopping');
        await Promise.all([closeServer(server), stopRetentionJob()]);
    } finally {
        await database.sequelize.close();
    }
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
    return new Promise((resolve) => {
        process.on('SIGINT', resolve);
        process.on('SIGTERM', resolve);
    });
}

async function closeServer(server: Server): Promise<void> {
    // close() ends only the connections that are idle when it is called.
    const interval = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS
    );
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(interval);
    clearTimeout(timeout);
}
