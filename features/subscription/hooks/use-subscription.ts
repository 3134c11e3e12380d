import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import { useDatabase } from '@/lib/database/database-context';
import { toLocalDate } from '@/lib/dates/local-date';
import type { SubscriptionStatus } from '@/lib/services/membership-services';
import { useServices } from '@/lib/services/services-context';
import { loadSubscription, saveSubscription } from '../subscription-repository';

export const STORE_CHECK_QUERY_KEY = ['subscription', 'store-check'];

function lastKnownQuery(database: Database) {
    return queryOptions({
        queryKey: ['subscription', 'last-known'],
        queryFn: () => loadSubscription(database),
        staleTime: Number.POSITIVE_INFINITY,
    });
}

/** Applies `status` at once and stores it. A database failure never withholds an entitlement. */
export async function recordStatus(
    queryClient: QueryClient,
    database: Database,
    status: SubscriptionStatus
): Promise<void> {
    const query = lastKnownQuery(database);
    const previous = await queryClient.ensureQueryData(query).catch(() => null);
    const lastCheckedAt = Date.now();
    const activationDate = status.active
        ? (previous?.activationDate ?? toLocalDate(lastCheckedAt))
        : null;
    const subscription = { ...status, activationDate, lastCheckedAt };
    queryClient.setQueryData(query.queryKey, subscription);
    // The next store check repeats a failed write.
    await saveSubscription(database, subscription).catch(() => {});
}

/** The last known status. The store is asked at launch, on foreground and on reconnect. */
export function useSubscription() {
    const { billing } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    const lastKnown = useQuery(lastKnownQuery(database));
    const storeCheck = useQuery({
        queryKey: STORE_CHECK_QUERY_KEY,
        async queryFn({ signal }) {
            const status = await billing.getStatus();
            if (!signal.aborted) await recordStatus(queryClient, database, status);
            return status;
        },
        refetchOnMount: false,
        retryOnMount: false,
        refetchOnReconnect: true,
    });
    const subscription = lastKnown.data ?? null;
    return {
        subscription,
        isActive: subscription?.active === true,
        hasExpired: subscription?.active === false && subscription.expiresAt !== null,
        isLoading: !subscription && !(lastKnown.isFetched && storeCheck.isFetched),
        // A stored free status waits for the check, since another app may have sold a subscription.
        isKnownFree: subscription?.active === false && storeCheck.isFetched,
        isStoreUnreachable: storeCheck.isError,
    };
}
