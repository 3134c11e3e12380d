import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useServices } from '@/lib/services/services-context';

/** True while the device is offline and the asset's original is only in the cloud. */
export function useNeedsConnection(assetId: string): boolean {
    const { photoLibrary } = useServices();
    const isOnline = useIsOnline();
    const { data: isInCloud } = useQuery({
        queryKey: ['viewer', 'is-in-cloud', assetId],
        queryFn: () => photoLibrary.getIsInCloud(assetId),
        enabled: !isOnline,
        gcTime: 0,
    });
    return !isOnline && isInCloud === true;
}
