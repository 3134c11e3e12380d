import { notifyManager, type QueryFilters, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useDatabase } from '@/lib/database/database-context';
import { viewLogKeys } from '../view-log-keys';
import { failedWritesQuery, runWrites } from '../view-log-writes';

const FAILED_READS: QueryFilters = {
    queryKey: viewLogKeys.all,
    type: 'active',
    predicate: (query) => query.state.status === 'error',
};

function useHasFailedRead(): boolean {
    const queryCache = useQueryClient().getQueryCache();
    const subscribe = useCallback(
        (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
        [queryCache]
    );
    return useSyncExternalStore(subscribe, () => queryCache.findAll(FAILED_READS).length > 0);
}

/** Non-null while a read or a write of the view log has failed, on any screen. */
export function useViewLogFailure(): { retry(): void } | null {
    const database = useDatabase();
    const queryClient = useQueryClient();
    const hasFailedRead = useHasFailedRead();
    const { data: hasFailedWrite } = useQuery({
        ...failedWritesQuery,
        select: (failedWrites) => failedWrites.length > 0,
    });

    return useMemo(() => {
        if (!hasFailedRead && !hasFailedWrite) return null;
        return {
            retry() {
                queryClient.refetchQueries(FAILED_READS);
                runWrites(database, queryClient, []);
            },
        };
    }, [database, queryClient, hasFailedRead, hasFailedWrite]);
}
