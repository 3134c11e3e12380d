import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { hasLibraryAccess, photoAccessQuery } from '@/features/permission';
import { findNearestDays } from '../library/find-nearest-days';
import { loadDay } from '../library/load-day';
import type { MemorySource } from '../library/memory-source';
import type { YearSection } from '../media-item';
import type { DaySelection } from '../rules/day-matching';
import { removeItems } from '../rules/year-sections';

const MEMORIES_QUERY_KEY = ['memories'];
const DAYS_QUERY_KEY = [...MEMORIES_QUERY_KEY, 'day'];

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

/** Removes hidden items from the loaded days ahead of their reload, which can be slow or fail. */
export async function applyHiddenEntries(
    queryClient: QueryClient,
    source: MemorySource
): Promise<void> {
    await queryClient.cancelQueries({ queryKey: MEMORIES_QUERY_KEY });
    // The reload repeats this read and reports its failure.
    const isHidden = await source.loadHiddenFilter(source.database).catch(() => null);
    if (isHidden) {
        queryClient.setQueriesData<YearSection[]>(
            { queryKey: DAYS_QUERY_KEY },
            (sections) => sections && removeItems(sections, isHidden)
        );
    }
    await refreshMemories(queryClient);
}

/** Without access the library returns no assets, which must not pass for an empty day. */
export async function requireAccess(queryClient: QueryClient, source: MemorySource): Promise<void> {
    const access = await queryClient.fetchQuery(photoAccessQuery(source.photoLibrary));
    if (!hasLibraryAccess(access)) throw new Error(`Cannot load memories: access is "${access}"`);
}

export function dayQuery(source: MemorySource, selection: DaySelection) {
    return queryOptions({
        queryKey: [...DAYS_QUERY_KEY, selection],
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
