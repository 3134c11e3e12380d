import { ApiError } from '@/lib/api/api-error';
import type { Database } from '@/lib/database/database';
import type { GardenService } from '@/lib/services/membership-services';
import { listQueuedDates, recordAttempt } from './petal-repository';

const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);

// Any other error, including a 4xx from a proxy or the rate limiter, can succeed later.
function isPermanentRefusal(error: unknown): boolean {
    return error instanceof ApiError && error.code === 'date_out_of_range';
}

/** Resolves to the number of dates that left the queue. Rejects at the first temporary failure. */
export async function sendQueuedPetals(
    database: Database,
    gardenService: GardenService
): Promise<number> {
    const queuedDates = await listQueuedDates(database);
    for (const localDate of queuedDates) {
        try {
            await gardenService.grantPetal(localDate);
            await recordAttempt(database, localDate, 'sent');
        } catch (error) {
            const isPermanent = isPermanentRefusal(error);
            await recordAttempt(database, localDate, isPermanent ? 'failed' : 'queued');
            if (!isPermanent) throw error;
        }
    }
    return queuedDates.length;
}

/** Runs `task` now, and again 1, 5 and 30 minutes after each failure. Returns a cancel function. */
export function runWithBackoff(task: () => Promise<void>): () => void {
    let timer: ReturnType<typeof setTimeout>;
    let isCancelled = false;
    function runAttempt(attemptIndex: number) {
        task().catch(() => {
            const delayMs = RETRY_DELAYS_MS[attemptIndex];
            if (isCancelled || delayMs === undefined) return;
            timer = setTimeout(() => runAttempt(attemptIndex + 1), delayMs);
        });
    }
    runAttempt(0);
    return () => {
        isCancelled = true;
        clearTimeout(timer);
    };
}
