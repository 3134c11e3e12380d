import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import { ORDERS_QUERY_KEY, UPLOAD_SCOPE } from '../order-queries';
import { resetInterruptedUploads } from '../order-repository';

/** Cleans up after an upload that the previous launch did not finish. Mounted once, by the app. */
export function useOrderRecovery(): void {
    const { printFiles } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    const { mutate: recover } = useMutation({
        scope: UPLOAD_SCOPE,
        mutationFn: async () => {
            printFiles.deleteFiles();
            await resetInterruptedUploads(database);
        },
        onSuccess: () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
    });
    useEffect(() => recover(), [recover]);
}
