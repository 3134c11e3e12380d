import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHiddenRevision } from '@/features/hidden';
import { hasLibraryAccess, usePhotoAccess } from '@/features/permission';
import { addLocalDays } from '@/lib/dates/local-date';
import { useToday } from '@/lib/hooks/use-today';
import { scanUndatedAssets } from '../library/undated-index';
import { applyHiddenEntries, dayQuery, refreshMemories } from './memory-queries';
import { useMemorySource } from './memory-source-context';
import { useChangeEffect } from './use-change-effect';

const LIBRARY_CHANGE_DELAY_MS = 300;
const SCAN_QUERY_KEY = ['undated-scan'];

/** Subscribes only with access, because subscribing can open the permission prompt on iOS. */
function useRefreshOnLibraryEvents(hasAccess: boolean): void {
    const queryClient = useQueryClient();
    const { photoLibrary } = useMemorySource();
    useEffect(() => {
        if (!hasAccess) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        let latestRefresh = Promise.resolve();
        function refresh() {
            latestRefresh = refreshMemories(queryClient);
            queryClient.invalidateQueries({ queryKey: SCAN_QUERY_KEY });
        }
        // A refresh cancels the loads of the previous one, so during a cloud sync none would end.
        async function refreshAfterLatest() {
            await latestRefresh;
            timer = undefined;
            refresh();
        }
        const unsubscribeFromLibrary = photoLibrary.subscribe(() => {
            timer ??= setTimeout(refreshAfterLatest, LIBRARY_CHANGE_DELAY_MS);
        });
        const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && refresh());
        return () => {
            clearTimeout(timer);
            unsubscribeFromLibrary();
            unsubscribeFromFocus();
        };
    }, [hasAccess, photoLibrary, queryClient]);
}

/** Once today has loaded, reads tomorrow ahead and indexes undated assets. */
function useBackgroundReads(hasAccess: boolean): void {
    const source = useMemorySource();
    const today = useToday();
    const tomorrow = addLocalDays(today, 1);
    const todayQuery = useQuery({
        ...dayQuery(source, { date: today, today }),
        enabled: hasAccess,
    });
    const enabled = hasAccess && todayQuery.isSuccess;
    useQuery({ ...dayQuery(source, { date: tomorrow, today: tomorrow }), enabled });
    useQuery({
        queryKey: [...SCAN_QUERY_KEY, today],
        queryFn: async ({ client, signal }) => {
            const onIndexChange = () => refreshMemories(client);
            await scanUndatedAssets(source, { today, signal, onIndexChange });
            return null;
        },
        refetchOnWindowFocus: false,
        enabled,
    });
}

/** Keeps the loaded days in step with the library. Mounted once, by the app. */
export function useLibrarySync(): void {
    const access = usePhotoAccess();
    const source = useMemorySource();
    const queryClient = useQueryClient();
    useChangeEffect(access, () => refreshMemories(queryClient));
    useChangeEffect(useHiddenRevision(), () => applyHiddenEntries(queryClient, source));
    useRefreshOnLibraryEvents(hasLibraryAccess(access));
    useBackgroundReads(hasLibraryAccess(access));
}
