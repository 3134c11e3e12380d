import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { dropDatabase, replaceDatabaseName } from '@/server/dev/database-admin';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

function waitForPort(child) {
    return new Promise((resolve, reject) => {
        const logLines = [];
        createInterface({ input: child.stdout }).on('line', (line) => {
            logLines.push(line);
            if (line.includes('Server listening')) resolve(JSON.parse(line).port);
        });
        child.on('close', (exitCode) =>
            reject(new Error(`The server exited with code ${exitCode}\n${logLines.join('\n')}`))
        );
    });
}

/**
 * Starts the dev server on a free port, with its own database and photo directory. Requires
 * PostgreSQL and `npm ci --prefix server`. `stop` ends the process and deletes both.
 */
export async function startRealServer() {
    const databaseName = `perennial_contract_${randomUUID().replaceAll('-', '')}`;
    const databaseUrl = replaceDatabaseName(POSTGRES_URL, databaseName);
    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'perennial-photos-'));
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
        cwd: SERVER_DIRECTORY,
        env: {
            ...process.env,
            PORT: '0',
            LOG_LEVEL: 'info',
            DATABASE_URL: databaseUrl,
            PHOTO_DIRECTORY: photoDirectory,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const port = await waitForPort(child);

    async function stop() {
        child.kill('SIGTERM');
        await exited;
        await dropDatabase(databaseUrl);
        await rm(photoDirectory, { recursive: true });
    }

    return { serverUrl: `http://127.0.0.1:${port}`, stop };
}
