import { type QueryClient, queryOptions, skipToken } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import type { Visit } from './streak-rules';
import { viewLogKeys } from './view-log-keys';
import { saveCompletion, saveVisit, type ViewLog } from './view-log-repository';

/** An idempotent write. It carries its own time, so a retry after midnight keeps its date. */
interface ViewLogWrite {
    kind: 'visit' | 'completion';
    visit: Visit;
    assetId?: string;
}

/** Held in the query cache, so that resetting the queries also discards these writes. */
export const failedWritesQuery = queryOptions<ViewLogWrite[]>({
    queryKey: ['failed-view-log-writes'],
    queryFn: skipToken,
    gcTime: Number.POSITIVE_INFINITY,
    // Writes are compared by identity.
    structuralSharing: false,
});

async function applyWrite(
    database: Database,
    queryClient: QueryClient,
    { kind, visit, assetId }: ViewLogWrite
): Promise<void> {
    const previousLog = queryClient.getQueryData<ViewLog>(viewLogKeys.day(visit.localDate));
    if (kind === 'completion') await saveCompletion(database, visit.localDate, visit.visitedAt);
    else await saveVisit(database, visit, assetId);

    // The streak reads the whole log, and only the first visit of a date changes it.
    const queryKey = previousLog?.isVisited ? viewLogKeys.entries : viewLogKeys.all;
    // Invalidation alone would not restart a first read that began before this write.
    await queryClient.cancelQueries({ queryKey });
    queryClient.invalidateQueries({ queryKey });
}

/** Applies the failed writes, then `newWrites`. Never rejects: a write that fails is kept. */
export async function runWrites(
    database: Database,
    queryClient: QueryClient,
    newWrites: ViewLogWrite[]
): Promise<void> {
    const { queryKey } = failedWritesQuery;
    for (const write of [...(queryClient.getQueryData(queryKey) ?? []), ...newWrites]) {
        const hasFailed = await applyWrite(database, queryClient, write).then(
            () => false,
            () => true
        );
        queryClient.setQueryData(queryKey, (failedWrites = []) => {
            const otherWrites = failedWrites.filter((failedWrite) => failedWrite !== write);
            return hasFailed ? [...otherWrites, write] : otherWrites;
        });
    }
}
