import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDatabase } from '@/lib/database/database-context';
import { createVisit } from '../streak-rules';
import { runWrites } from '../view-log-writes';

function useWrite() {
    const database = useDatabase();
    const queryClient = useQueryClient();
    return useCallback(
        (kind: 'visit' | 'completion', assetId?: string) => {
            runWrites(database, queryClient, [{ kind, visit: createVisit(new Date()), assetId }]);
        },
        [database, queryClient]
    );
}

/** Returns a stable function that records today's visit together with a viewed item. */
export function useMarkViewed(): (assetId: string) => void {
    const write = useWrite();
    return useCallback((assetId) => write('visit', assetId), [write]);
}

/** Returns a stable function that records today's visit on a day without items. */
export function useRecordVisit(): () => void {
    const write = useWrite();
    return useCallback(() => write('visit'), [write]);
}

/** Returns a stable function that completes today, provided that an item was viewed. */
export function useCompleteDay(): () => void {
    const write = useWrite();
    return useCallback(() => write('completion'), [write]);
}
