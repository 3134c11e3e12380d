import '@/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { MemorySourceProvider } from '@/features/memories';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/services-context';
import { ThemeScope } from '@/theme/theme-scope';
import { BackgroundTasks } from './background-tasks';
import { CrashScreen } from './failure-screen';
import { RootNavigator } from './navigation/root-navigator';
import { createQueryClient, subscribeToAppState } from './query-client';
import { StartupGate } from './startup-gate';

export function App({ services }: { services: Services }) {
    const [queryClient] = useState(createQueryClient);
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    useEffect(subscribeToAppState, []);

    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <I18nextProvider i18n={i18n}>
                    <GestureHandlerRootView>
                        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                            <ThemeScope scheme={scheme} className="flex-1 bg-background">
                                <ErrorBoundary FallbackComponent={CrashScreen}>
                                    <StartupGate>
                                        <MemorySourceProvider>
                                            <RootNavigator />
                                            <BackgroundTasks />
                                        </MemorySourceProvider>
                                    </StartupGate>
                                </ErrorBoundary>
                            </ThemeScope>
                        </SafeAreaProvider>
                    </GestureHandlerRootView>
                </I18nextProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
}
