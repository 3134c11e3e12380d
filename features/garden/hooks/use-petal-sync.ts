import { useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useViewLog } from '@/features/streak';
import { useSubscription } from '@/features/subscription';
import { useDatabase } from '@/lib/database/database-context';
import type { LocalDate } from '@/lib/dates/local-date';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useToday } from '@/lib/hooks/use-today';
import { useServices } from '@/lib/services/services-context';
import { runWithBackoff, sendQueuedPetals } from '../petal-queue';
import { queuePetal } from '../petal-repository';
import { serverGardenQuery } from './use-garden';
import { PETALS_QUERY_KEY } from './use-petal-queue';

/** Returns today once a subscriber has visited or has subscribed today, otherwise null. */
function useEarnedDate(): LocalDate | null {
    const today = useToday();
    const { subscription, isActive } = useSubscription();
    const isVisited = useViewLog(today)?.isVisited;
    return isActive && (isVisited || subscription?.activationDate === today) ? today : null;
}

/** Queues each earned petal, and sends the queue at launch, after a new petal and on reconnect. */
export function usePetalSync(): void {
    const { gardenService } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const earnedDate = useEarnedDate();
    // A reconnect during a request must not send the same date a second time.
    const [runExclusively] = useState(() => pLimit(1));

    useEffect(() => {
        // Both refreshes cancel first, because a read in flight may predate the change.
        async function refreshQueue() {
            await queryClient.cancelQueries({ queryKey: PETALS_QUERY_KEY });
            await queryClient.invalidateQueries({ queryKey: PETALS_QUERY_KEY });
        }

        async function refreshGarden() {
            const query = serverGardenQuery(database, gardenService);
            await queryClient.cancelQueries(query);
            await queryClient.prefetchQuery(query);
        }

        return runWithBackoff(async () => {
            if (earnedDate) await queuePetal(database, earnedDate).then(refreshQueue);
            if (!isOnline) return;
            const dateCount = await runExclusively(
                sendQueuedPetals,
                database,
                gardenService
            ).finally(refreshQueue);
            if (dateCount > 0) await refreshGarden();
        });
    }, [database, earnedDate, gardenService, isOnline, queryClient, runExclusively]);
}
