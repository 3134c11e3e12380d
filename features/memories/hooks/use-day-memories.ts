import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { type LocalDate, toLocalDate } from '@/lib/dates/local-date';
import { loadDay } from '../library/load-day';
import { dayQuery, libraryRevisionQuery, requireAccess } from './memory-queries';
import { useMemorySource } from './memory-source-context';

/** The memories of `date` as of the day on which the caller mounted, so midnight changes none. */
export function useDayMemories(date: LocalDate) {
    const [today] = useState(() => toLocalDate(Date.now()));
    return useQuery(dayQuery(useMemorySource(), { date, today }));
}

/** Returns a function that loads the memories that Today will show on `date`. */
export function useLoadDayMemories() {
    const source = useMemorySource();
    const queryClient = useQueryClient();
    return useCallback(
        async (date: LocalDate) => {
            await requireAccess(queryClient, source);
            return loadDay(source, { date, today: date });
        },
        [queryClient, source]
    );
}

/** Increases after each reload that follows a change of the library or the hidden memories. */
export function useLibraryRevision(): number {
    return useQuery(libraryRevisionQuery).data;
}
