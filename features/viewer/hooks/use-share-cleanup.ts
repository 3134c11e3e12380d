import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/services-context';

/**
 * Deletes the copies of earlier shares. It runs at launch because a receiving app can still read a
 * copy after the share sheet closes. After a failure, the next launch deletes them.
 */
export function useShareCleanup(): void {
    const { sharing } = useServices();
    const { mutate: deleteCopies } = useMutation({ mutationFn: () => sharing.deleteCopies() });
    useEffect(() => deleteCopies(), [deleteCopies]);
}
