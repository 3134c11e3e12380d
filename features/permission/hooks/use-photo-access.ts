import { queryOptions, useQuery } from '@tanstack/react-query';
import type { PhotoAccess, PhotoLibrary } from '@/lib/services/photo-library';
import { useServices } from '@/lib/services/services-context';

export function photoAccessQuery(photoLibrary: PhotoLibrary) {
    return queryOptions({
        queryKey: ['system', 'photo-access'],
        queryFn: photoLibrary.getAccess,
        refetchOnMount: false,
    });
}

export function hasLibraryAccess(access: PhotoAccess): boolean {
    return access === 'full' || access === 'limited';
}

/** Read at startup, before each library load and on each return to the foreground. */
export function usePhotoAccess(): PhotoAccess {
    const { photoLibrary } = useServices();
    return useQuery(photoAccessQuery(photoLibrary)).data ?? 'undetermined';
}
