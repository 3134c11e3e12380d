import { useState } from 'react';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useHasElapsed } from './use-has-elapsed';

const SLOW_LOAD_MS = 600;
const LOAD_TIMEOUT_MS = 20_000;

type LoadResult = 'loaded' | 'failed';
export type ImageStatus = LoadResult | 'loading' | 'slow';
export type ImageLoading = ReturnType<typeof useImageLoading>;

/**
 * Tracks the image loads of all mounted pages and returns the status of `assetId`. For a cloud-only
 * asset iOS reports nothing while offline, so a load also fails by timeout.
 */
export function useImageLoading(assetId: string, needsConnection: boolean) {
    const [results, setResults] = useState<Record<string, LoadResult | undefined>>({});
    const [retryCount, setRetryCount] = useState(0);
    const reloadKey = `${retryCount}:${useIsOnline()}`;
    const result = results[assetId];
    const pendingKey = result ? null : `${assetId}:${reloadKey}`;
    const isSlow = useHasElapsed(pendingKey, SLOW_LOAD_MS);
    const hasTimedOut = useHasElapsed(pendingKey, LOAD_TIMEOUT_MS);

    function getStatus(): ImageStatus {
        if (result) return result;
        if (hasTimedOut || (isSlow && needsConnection)) return 'failed';
        return isSlow ? 'slow' : 'loading';
    }

    function setResult(id: string, newResult: LoadResult | undefined) {
        setResults((previous) => ({ ...previous, [id]: newResult }));
    }

    return {
        status: getStatus(),
        /** Changes after a retry and with connectivity. Images remount with it. */
        reloadKey,
        setResult,
        retry() {
            setResult(assetId, undefined);
            setRetryCount(retryCount + 1);
        },
    };
}
