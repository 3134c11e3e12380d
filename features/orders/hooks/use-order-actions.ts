import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import { deleteDraft, saveServerOrders } from '../order-repository';
import type { PuzzleOrder } from '../puzzle-order';

/** Reloads the stored orders and, where the screen polls, the server's. */
function useReloadOrders() {
    const queryClient = useQueryClient();
    return () => {
        queryClient.invalidateQueries({ queryKey: ['orders'] });
    };
}

/** Opens an order's checkout or tracking page. */
export function useOrderPage() {
    const { browser } = useServices();
    return useMutation({
        mutationFn: ({ page, url }: { page: 'checkout' | 'tracking'; url: string }) =>
            page === 'checkout' ? browser.openCheckout(url) : browser.openPage(url),
        onSuccess: useReloadOrders(),
    });
}

/** Discards a draft, or cancels an unpaid order. */
export function useOrderCancellation() {
    const { orderService } = useServices();
    const database = useDatabase();
    return useMutation({
        mutationFn: async ({ localId, serverOrderId }: PuzzleOrder) => {
            if (serverOrderId === null) return deleteDraft(database, localId);
            await saveServerOrders(database, [await orderService.cancelOrder(serverOrderId)]);
        },
        onSettled: useReloadOrders(),
    });
}
