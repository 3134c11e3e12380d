import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/lib/services/services-context';
import { photoAccessQuery } from './use-photo-access';

/** Shows the system's permission prompt and publishes the answer to `usePhotoAccess`. */
export function useRequestAccess() {
    const { photoLibrary } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => photoLibrary.requestAccess(),
        onSuccess: (access) =>
            queryClient.setQueryData(photoAccessQuery(photoLibrary).queryKey, access),
    });
}
