import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { hasLibraryAccess, photoAccessQuery } from '@/features/permission';
import { findNearestDays } from '../library/find-nearest-days';
import { loadDay } from '../library/load-day';
import type { MemorySource } from '../library/memory-source';
import type { DaySelection } from '../rules/day-matching';

const MEMORIES_QUERY_KEY = ['memories'];

export const libraryRevisionQuery = queryOptions({
    queryKey: ['system', 'library-revision'],
    queryFn: () => 0,
    initialData: 0,
    staleTime: 'static',
});

/** Reloads the days on screen and discards the others, so that no removed item shows again. */
export async function refreshMemories(queryClient: QueryClient): Promise<void> {
    // Invalidation alone would join a first load that has already read the old state.
    await queryClient.cancelQueries({ queryKey: MEMORIES_QUERY_KEY });
    queryClient.removeQueries({ queryKey: MEMORIES_QUERY_KEY, type: 'inactive' });
    await queryClient.invalidateQueries({ queryKey: MEMORIES_QUERY_KEY });
    queryClient.setQueryData(libraryRevisionQuery.queryKey, (revision = 0) => revision + 1);
}

/** Without access the library returns no assets, which must not pass for an empty day. */
export async function requireAccess(queryClient: QueryClient, source: MemorySource): Promise<void> {
    const access = await queryClient.fetchQuery(photoAccessQuery(source.photoLibrary));
    if (!hasLibraryAccess(access)) throw new Error(`Cannot load memories: access is "${access}"`);
}

export function dayQuery(source: MemorySource, selection: DaySelection) {
    return queryOptions({
        queryKey: [...MEMORIES_QUERY_KEY, 'day', selection],
        queryFn: async ({ client }) => {
            await requireAccess(client, source);
            return loadDay(source, selection, () => refreshMemories(client));
        },
        staleTime: Number.POSITIVE_INFINITY,
    });
}

export function nearestDaysQuery(source: MemorySource, selection: DaySelection) {
    return queryOptions({
        queryKey: [...MEMORIES_QUERY_KEY, 'nearest-days', selection],
        queryFn: ({ client }) => findNearestDays(source, selection, () => refreshMemories(client)),
        staleTime: Number.POSITIVE_INFINITY,
    });
}
