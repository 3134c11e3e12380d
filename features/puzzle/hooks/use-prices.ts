import { queryOptions, useQuery } from '@tanstack/react-query';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import type { OrderService } from '@/lib/services/ordering-services';
import { useServices } from '@/lib/services/services-context';
import { PIECE_COUNTS } from '../print-specs';

const PRICE_STALE_TIME_MS = 5 * 60_000;

/** Resolves to the price in cents by piece count. */
export function pricesQuery(orderService: OrderService) {
    return queryOptions({
        queryKey: ['puzzle', 'prices'],
        queryFn: async () => {
            const entries = PIECE_COUNTS.map(
                async (pieces) =>
                    [pieces, (await orderService.getPrice(pieces)).priceCents] as const
            );
            return new Map(await Promise.all(entries));
        },
        staleTime: PRICE_STALE_TIME_MS,
    });
}

export function usePrices() {
    const { orderService } = useServices();
    return useQuery({ ...pricesQuery(orderService), enabled: useIsOnline() });
}
