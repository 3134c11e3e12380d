import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/services-context';

const ASSETS_QUERY_KEY = ['hidden', 'asset'];

/** The data is null when the library no longer has the asset. */
export function useHiddenAsset(assetId: string) {
    const { photoLibrary } = useServices();
    return useQuery({
        queryKey: [...ASSETS_QUERY_KEY, assetId],
        queryFn: () => photoLibrary.getAsset(assetId),
    });
}

/** Refetches `useHiddenAsset` after each change of the library. */
export function useHiddenAssetSync(): void {
    const { photoLibrary } = useServices();
    const queryClient = useQueryClient();
    useEffect(
        () =>
            photoLibrary.subscribe(() =>
                queryClient.invalidateQueries({ queryKey: ASSETS_QUERY_KEY })
            ),
        [photoLibrary, queryClient]
    );
}
