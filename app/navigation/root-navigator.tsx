import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { SheetHost } from '@/components/sheet';
import { HiddenMemoriesScreen } from '@/features/hidden';
import { hasLibraryAccess, PermissionScreen, usePhotoAccess } from '@/features/permission';
import { PrivacyScreen } from '@/features/settings';
import { SubscriptionScreen } from '@/features/subscription';
import { ViewerScreen } from '@/features/viewer';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import type { RootRoutes } from '@/lib/navigation/routes';
import { useTheme } from '@/theme/theme-scope';
import { DrawerNavigator } from './drawer-navigator';
import { PuzzleNavigator } from './puzzle-navigator';
import { useDeepLinks } from './use-deep-links';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreenLayout({ children }: { children: ReactNode }) {
    return <SheetHost>{children}</SheetHost>;
}

function useNavigationTheme() {
    const { scheme, colors } = useTheme();
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
    const navigationRef = useNavigationContainerRef<RootRoutes>();
    const theme = useNavigationTheme();
    const isMotionReduced = useReduceMotion();
    const hasAccess = hasLibraryAccess(usePhotoAccess());
    const [isReady, setIsReady] = useState(false);
    useDeepLinks(navigationRef, isReady && hasAccess);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator
                screenLayout={renderScreenLayout}
                screenOptions={{
                    headerShown: false,
                    animation: isMotionReduced ? 'fade' : 'default',
                }}
            >
                {hasAccess ? (
                    <>
                        <Stack.Screen
                            name="Main"
                            component={DrawerNavigator}
                            options={{ animation: 'fade' }}
                        />
                        <Stack.Screen
                            name="Viewer"
                            component={ViewerScreen}
                            // The screen draws its own transition above the visible tile.
                            options={{ presentation: 'transparentModal', animation: 'none' }}
                        />
                        <Stack.Screen
                            name="Puzzle"
                            component={PuzzleNavigator}
                            options={{ presentation: 'fullScreenModal' }}
                        />
                        <Stack.Screen
                            name="Subscription"
                            component={SubscriptionScreen}
                            // Not a modal: above one, iOS would present Privacy as a page sheet.
                            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
                        />
                        <Stack.Screen name="HiddenMemories" component={HiddenMemoriesScreen} />
                        <Stack.Screen name="Privacy" component={PrivacyScreen} />
                    </>
                ) : (
                    <Stack.Screen
                        name="Permission"
                        component={PermissionScreen}
                        options={{ animation: 'fade' }}
                    />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
