import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import { useDatabase } from '@/lib/database/database-context';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import type { GardenService } from '@/lib/services/membership-services';
import { useServices } from '@/lib/services/services-context';
import { loadCachedGarden, saveCachedGarden } from '../garden-repository';

export function serverGardenQuery(database: Database, gardenService: GardenService) {
    return queryOptions({
        queryKey: ['garden', 'server'],
        async queryFn({ signal }) {
            const snapshot = { ...(await gardenService.getGarden()), fetchedAt: Date.now() };
            // A failed write leaves the older cached copy; the fetched garden is still shown.
            if (!signal.aborted) await saveCachedGarden(database, snapshot).catch(() => {});
            return snapshot;
        },
    });
}

/** The newest copy of the garden. It is fetched again whenever the screen comes to the front. */
export function useGarden() {
    const { gardenService } = useServices();
    const database = useDatabase();
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const cached = useQuery({
        queryKey: ['garden', 'cache'],
        queryFn: () => loadCachedGarden(database),
    });
    const server = useQuery({
        ...serverGardenQuery(database, gardenService),
        enabled: isOnline && isFocused,
    });
    return {
        garden: server.data ?? cached.data ?? null,
        isLoading: cached.isPending || (isOnline && server.isPending),
        isOnline,
        hasFailed: server.isError,
        refetch: server.refetch,
    };
}
