import type { Context } from '../context.js';
import { MINUTE_MS } from '../time.js';
import { runRetention } from './retention-service.js';

/** Runs retention now and then periodically. The returned function stops the job. */
export function startRetentionJob(context: Context, intervalMs = MINUTE_MS): () => Promise<void> {
    let activeRun: Promise<void> | undefined;

    function startRun(): void {
        activeRun ??= runRetention(context)
            .catch((error: unknown) => context.logger.error({ err: error }, 'Retention failed'))
            .finally(() => {
                activeRun = undefined;
            });
    }

    startRun();
    const interval = setInterval(startRun, intervalMs);
    return async () => {
        clearInterval(interval);
        await activeRun;
    };
}
