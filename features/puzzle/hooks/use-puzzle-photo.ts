import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/services-context';
import { loadPuzzlePhoto } from '../puzzle-photo';

/** The photo being ordered, read again whenever the library changes. Null once it is deleted. */
export function usePuzzlePhoto(assetId: string) {
    const services = useServices();
    const query = useQuery({
        queryKey: ['puzzle', 'photo', assetId],
        queryFn: () => loadPuzzlePhoto(services, assetId),
    });
    const { refetch } = query;
    useEffect(() => services.photoLibrary.subscribe(() => refetch()), [services, refetch]);
    return query;
}
