import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useServices } from '@/lib/services/services-context';
import { ORDERS_QUERY_KEY } from '../order-queries';
import { listOrders, saveServerOrders } from '../order-repository';

/** A payment can reach the server a few seconds after the user is back from the store. */
const UNPAID_POLL_INTERVAL_MS = 5000;
const POLL_INTERVAL_MS = 60_000;

/**
 * The stored orders, kept in sync with the server while the screen is in front. Until a photo has
 * been uploaded from this installation, only `refresh` sends a request.
 */
export function useOrders() {
    const { orderService } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();

    const stored = useQuery({ queryKey: ORDERS_QUERY_KEY, queryFn: () => listOrders(database) });
    const orders = stored.data ?? [];
    const hasUnpaidOrder = orders.some(({ status }) => status === 'awaiting_payment');

    const sync = useQuery({
        queryKey: ['orders', 'sync'],
        queryFn: async ({ signal }) => {
            const serverOrders = await orderService.listOrders();
            // The response of a superseded request could move a status backward.
            if (!signal.aborted) await saveServerOrders(database, serverOrders);
            await queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });
            return serverOrders.length;
        },
        enabled: isFocused && isOnline && orders.some(({ uploadKey }) => uploadKey !== null),
        refetchInterval: hasUnpaidOrder ? UNPAID_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    });

    // A mutation, so that the refresh indicator ignores background polls.
    const refresh = useMutation({ mutationFn: () => sync.refetch() });

    return {
        stored,
        isOnline,
        hasSyncFailed: sync.isError,
        isServerListEmpty: sync.data === 0 && !sync.isError,
        isRefreshing: refresh.isPending,
        refresh: () => refresh.mutate(),
    };
}
