import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { photoAccessQuery } from '@/features/permission';
import type { Database } from '@/lib/database/database';
import { DatabaseContext } from '@/lib/database/database-context';
import { migrateDatabase } from '@/lib/database/migrate-database';
import { reduceMotionQuery } from '@/lib/hooks/use-reduce-motion';
import type { Services } from '@/lib/services/services';
import { useServices } from '@/lib/services/services-context';
import { fontAssets } from '@/theme/fonts';
import { FailureScreen } from './failure-screen';

async function startApp(services: Services, queryClient: QueryClient): Promise<Database> {
    const [database] = await Promise.all([
        services.openDatabase(),
        loadFonts(fontAssets),
        queryClient.prefetchQuery(photoAccessQuery(services.photoLibrary)),
        queryClient.prefetchQuery(reduceMotionQuery),
    ]);
    await migrateDatabase(database);
    return database;
}

/** Keeps the splash screen up until everything that the first screen needs is loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
    const services = useServices();
    const queryClient = useQueryClient();
    const {
        data: database,
        isError,
        mutate: start,
    } = useMutation({
        mutationFn: () => startApp(services, queryClient),
        onSettled: () => services.hideSplashScreen(),
    });
    useEffect(() => start(), [start]);

    if (isError) return <FailureScreen cause="startupError" onRetry={start} />;
    return database ? <DatabaseContext value={database}>{children}</DatabaseContext> : null;
}
