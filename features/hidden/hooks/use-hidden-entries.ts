import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import { useDatabase } from '@/lib/database/database-context';
import type { HiddenEntry } from '../hidden-entry';
import { deleteHiddenEntry, insertHiddenEntry, listHiddenEntries } from '../hidden-repository';

const ENTRIES_QUERY_KEY = ['hidden', 'entries'];
const REVISION_QUERY_KEY = ['hidden', 'revision'];

export function useHiddenEntries() {
    const database = useDatabase();
    return useQuery({ queryKey: ENTRIES_QUERY_KEY, queryFn: () => listHiddenEntries(database) });
}

/** The number of hidden items and date ranges; undefined until it is known. */
export function useHiddenCount(): number | undefined {
    return useHiddenEntries().data?.length;
}

/** A value that changes after each hide or restore. */
export function useHiddenRevision(): number {
    return useQuery<number>({ queryKey: REVISION_QUERY_KEY, queryFn: skipToken }).data ?? 0;
}

function useEntryMutation(writeEntry: (database: Database, entry: HiddenEntry) => Promise<void>) {
    const database = useDatabase();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (entry: HiddenEntry) => writeEntry(database, entry),
        onSuccess() {
            queryClient.setQueryData<number>(REVISION_QUERY_KEY, (revision = 0) => revision + 1);
            return queryClient.invalidateQueries({ queryKey: ENTRIES_QUERY_KEY });
        },
    });
}

export function useHideMutation() {
    return useEntryMutation(insertHiddenEntry);
}

export function useRestoreMutation() {
    return useEntryMutation(deleteHiddenEntry);
}
