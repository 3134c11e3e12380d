import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { Sandbox } from './sandbox.js';

const POLL_INTERVAL_MS = 50;

/** Runs `node ...nodeArguments` in the sandbox, and waits until the process logs its port. */
export async function startServerProcess(sandbox: Sandbox, nodeArguments: string[]) {
    // A file, unlike a pipe, costs the parent process no CPU time during a benchmark.
    const logPath = path.join(sandbox.directory, `${randomUUID()}.log`);
    const logFile = await open(logPath, 'a');
    const child = spawn(process.execPath, nodeArguments, {
        env: sandbox.environment,
        stdio: ['ignore', logFile.fd, logFile.fd],
    });
    const exit = once(child, 'exit');
    await logFile.close();
    const readLog = () => readFile(logPath, 'utf8');

    async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        child.kill(signal);
        await exit;
        return child.exitCode;
    }

    while (child.exitCode === null && child.signalCode === null) {
        const port = /"port":(\d+)/.exec(await readLog())?.[1];
        if (port) {
            return { url: `http://127.0.0.1:${port}`, readLog, stop };
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`The server exited with code ${child.exitCode}: ${await readLog()}`);
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
