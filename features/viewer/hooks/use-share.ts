import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { runWithTimeout } from '@/lib/run-with-timeout';
import type { ShareCopy } from '@/lib/services/media-services';
import { useServices } from '@/lib/services/services-context';

const COPY_TIMEOUT_MS = 120_000;

export type Share = ReturnType<typeof useShare>;

export function useShare(assetId: string) {
    const { sharing } = useServices();
    const copyMutation = useMutation({
        mutationFn: (id: string) =>
            runWithTimeout({ timeoutMs: COPY_TIMEOUT_MS }, () => sharing.createCopy(id)),
    });
    const sheetMutation = useMutation({
        mutationFn: (copy: ShareCopy) => sharing.presentSheet(copy),
    });

    const isStale = !copyMutation.isIdle && copyMutation.variables !== assetId;
    const { reset: resetCopy } = copyMutation;
    useEffect(() => {
        if (isStale) resetCopy();
    }, [isStale, resetCopy]);

    return {
        isBusy: copyMutation.isPending || sheetMutation.isPending,
        hasFailed: copyMutation.isError || (copyMutation.isSuccess && sheetMutation.isError),
        // A callback passed to `mutate` is dropped by a reset or an unmount, so a slow copy opens
        // no sheet after the user has moved on.
        start: () =>
            copyMutation.mutate(assetId, { onSuccess: (copy) => sheetMutation.mutate(copy) }),
    };
}
