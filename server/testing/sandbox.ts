import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
    createDatabaseIfMissing,
    dropDatabase,
    replaceDatabaseName,
} from '../dev/database-admin.js';
import { DEV_ENVIRONMENT } from '../dev/environment.js';
import { configSchema, parseEnvironment } from '../src/config.js';

/** Creates an empty database and a temporary directory, with the settings that point at them. */
export async function createSandbox(
    postgresUrl = process.env.DATABASE_URL || DEV_ENVIRONMENT.DATABASE_URL
) {
    const databaseName = `perennial_test_${randomUUID().replaceAll('-', '')}`;
    const databaseUrl = replaceDatabaseName(postgresUrl, databaseName);
    await createDatabaseIfMissing(databaseUrl);
    const directory = await mkdtemp(path.join(tmpdir(), 'perennial-'));
    const environment = {
        ...DEV_ENVIRONMENT,
        HOST: '127.0.0.1',
        PORT: '0',
        DATABASE_URL: databaseUrl,
        PHOTO_DIRECTORY: path.join(directory, 'photos'),
        PUBLIC_URL: 'https://api.example.com',
        STORE_CHECKOUT_URL: 'https://store.example.com/checkout',
    };

    return {
        directory,
        environment,
        config: parseEnvironment(configSchema, environment),

        /** Returns the names of all photos and temporary files. */
        async listFiles(): Promise<string[]> {
            const entries = await readdir(environment.PHOTO_DIRECTORY, {
                recursive: true,
                withFileTypes: true,
            });
            return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
        },

        async remove(): Promise<void> {
            await dropDatabase(databaseUrl);
            await rm(directory, { recursive: true });
        },
    };
}

export type Sandbox = Awaited<ReturnType<typeof createSandbox>>;
