import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import { clearDatabase } from '../clear-database';

/** Resetting the queries also switches the reminder off, which cancels its notifications. */
export function useDeleteLocalData() {
    const { clearImageCaches, printFiles, sharing } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn() {
            printFiles.deleteFiles();
            await Promise.all([clearImageCaches(), sharing.deleteCopies()]);
            await clearDatabase(database);
        },
        onSuccess() {
            // Not awaited: the refetches include requests that can take until their timeout.
            queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'system' });
        },
    });
}
