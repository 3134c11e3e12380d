import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const BINARY_DIRECTORY = String(spawnSync('pg_config', ['--bindir']).stdout).trim();

export const HAS_POSTGRES_BINARIES = existsSync(path.join(BINARY_DIRECTORY, 'initdb'));

/** Starts a private PostgreSQL cluster on loopback, which a test is free to stop. */
export async function startPostgresCluster() {
    if (!HAS_POSTGRES_BINARIES) {
        throw new Error('initdb is not in the directory that `pg_config --bindir` prints');
    }
    const dataDirectory = path.join(tmpdir(), `perennial-postgres-${randomUUID()}`);
    const port = await findFreePort();
    const runPgCtl = (...args: string[]) =>
        promisify(execFile)(path.join(BINARY_DIRECTORY, 'pg_ctl'), ['-D', dataDirectory, ...args], {
            cwd: tmpdir(),
            uid: getUnprivilegedUserId(),
        });
    const serverOptions = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=`;
    const logPath = path.join(dataDirectory, 'server.log');

    const cluster = {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start: () => runPgCtl('start', '-l', logPath, '-o', serverOptions),
        crash: () => runPgCtl('stop', '-m', 'immediate'),
        async remove(): Promise<void> {
            await cluster.crash();
            await rm(dataDirectory, { recursive: true });
        },
    };
    await runPgCtl('initdb', '-o', '--username=postgres --auth=trust --no-sync');
    await cluster.start();
    return cluster;
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUserId(): number | undefined {
    return process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'postgres'])) : undefined;
}

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}
