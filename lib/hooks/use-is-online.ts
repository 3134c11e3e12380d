import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/services-context';

const ONLINE_QUERY_KEY = ['system', 'online'];

/** False until the device confirms a connection. */
export function useIsOnline(): boolean {
    const { network } = useServices();
    const query = useQuery({
        queryKey: ONLINE_QUERY_KEY,
        queryFn: network.getIsOnline,
        refetchOnMount: false,
    });
    return query.data ?? false;
}

/** Forwards connectivity changes to `useIsOnline` and react-query. Mounted once, by the app. */
export function useNetworkSubscription(): void {
    const { network } = useServices();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    useEffect(
        () =>
            network.subscribe((isNowOnline) => {
                // A pending read would overwrite this newer value.
                queryClient.cancelQueries({ queryKey: ONLINE_QUERY_KEY });
                queryClient.setQueryData(ONLINE_QUERY_KEY, isNowOnline);
            }),
        [network, queryClient]
    );
    useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
