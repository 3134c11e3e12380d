import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ORDERS_QUERY_KEY, UPLOAD_SCOPE } from '@/features/orders';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import { getFailureReason } from '../order-failure';
import type { OrderProgress } from '../photo-upload';
import { type Placement, placeOrder } from '../place-order';

export type CheckoutProgress = OrderProgress | { step: 'paying' };

/** Places the order, opens its checkout and then Orders. Unmounting cancels the upload. */
export function useCheckout() {
    const services = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    const navigation = useNavigation();
    const [progress, setProgress] = useState<CheckoutProgress | null>(null);
    /** Set from the first press until the attempt fails, so that a second press is ignored. */
    const attemptRef = useRef<AbortController | null>(null);

    const placement = useMutation({
        scope: UPLOAD_SCOPE,
        mutationFn: ({ signal, ...request }: Placement & { signal: AbortSignal }) =>
            placeOrder({ services, database, signal, onProgress: setProgress }, request),
        onSettled: () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
    });
    const payment = useMutation({
        mutationFn: (checkoutUrl: string) => services.browser.openCheckout(checkoutUrl),
        onMutate: () => setProgress({ step: 'paying' }),
        // If the browser does not open, Orders offers "Finish checkout".
        onSettled: () => navigation.navigate('Main', { screen: 'Orders' }, { pop: true }),
    });
    useEffect(() => () => attemptRef.current?.abort(), []);

    function start(request: Placement) {
        if (attemptRef.current) return;
        attemptRef.current = new AbortController();
        setProgress({ step: 'preparing' });
        placement.mutate(
            { ...request, signal: attemptRef.current.signal },
            // Callbacks passed to `mutate` do not run after the user has left the screen.
            {
                onSuccess: ({ checkoutUrl }) => payment.mutate(checkoutUrl),
                onError: () => {
                    attemptRef.current = null;
                    setProgress(null);
                },
            }
        );
    }

    const hasFailed = placement.isError && !placement.variables.signal.aborted;
    return {
        progress,
        failureReason: hasFailed ? getFailureReason(placement.error) : null,
        start,
        cancel: () => attemptRef.current?.abort(),
    };
}
