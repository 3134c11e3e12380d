import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootRoutes } from '@/lib/navigation/routes';
import { useServices } from '@/lib/services/services-context';

const SCREENS_BY_URL: Record<string, 'Today' | 'Orders'> = {
    'perennial://today': 'Today',
    'perennial://orders': 'Orders',
};

/** Opens the screen of the launch URL and of each later URL, once `isEnabled` is true. */
export function useDeepLinks(
    navigation: Pick<NavigationContainerRef<RootRoutes>, 'navigate'>,
    isEnabled: boolean
): void {
    const { deepLinks } = useServices();
    useEffect(() => {
        if (!isEnabled) return;
        function openUrl(url: string | null) {
            const screen = url && SCREENS_BY_URL[url.replace(/\/?([?#].*)?$/, '')];
            if (screen) navigation.navigate('Main', { screen, params: undefined }, { pop: true });
        }
        deepLinks.getInitialUrl().then(openUrl);
        return deepLinks.subscribe(openUrl);
    }, [deepLinks, isEnabled, navigation]);
}
