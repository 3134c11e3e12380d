import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { useToday } from '@/lib/hooks/use-today';
import { getPetalStatus, listQueuedDates } from '../petal-repository';

export const PETALS_QUERY_KEY = ['garden', 'petals'];

/** The state of today's grant (null until it is earned) and the number of unsent petals. */
export function usePetalQueue() {
    const database = useDatabase();
    const today = useToday();
    return useQuery({
        queryKey: [...PETALS_QUERY_KEY, today],
        queryFn: async () => ({
            todayStatus: await getPetalStatus(database, today),
            queuedCount: (await listQueuedDates(database)).length,
        }),
    }).data;
}
