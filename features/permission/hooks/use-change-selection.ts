import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '@/lib/services/services-context';
import { photoAccessQuery } from './use-photo-access';

/** Returns a stable function that opens the system's picker for the limited-access selection. */
export function useChangeSelection(): () => void {
    const { photoLibrary } = useServices();
    const queryClient = useQueryClient();
    const { mutate } = useMutation({
        mutationFn: () => photoLibrary.presentSelectionPicker(),
        // Android's picker can also grant full access.
        onSettled: () => queryClient.invalidateQueries(photoAccessQuery(photoLibrary)),
    });
    return useCallback(() => mutate(), [mutate]);
}
