import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { GardenScreen } from '@/features/garden';
import { TodayScreen } from '@/features/memories';
import { OrdersScreen } from '@/features/orders';
import { SettingsScreen } from '@/features/settings';
import { StreakScreen } from '@/features/streak';
import type { DrawerRoutes } from '@/lib/navigation/routes';
import { useTheme } from '@/theme/theme-scope';
import { DrawerContent } from './drawer-content';

const Drawer = createDrawerNavigator<DrawerRoutes>();

function renderDrawerContent(props: DrawerContentComponentProps) {
    return <DrawerContent {...props} />;
}

export function DrawerNavigator() {
    const { colors } = useTheme();
    return (
        <Drawer.Navigator
            drawerContent={renderDrawerContent}
            backBehavior="history"
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { width: 280, backgroundColor: colors.card },
            }}
        >
            <Drawer.Screen name="Today" component={TodayScreen} />
            <Drawer.Screen name="Streak" component={StreakScreen} />
            <Drawer.Screen name="Garden" component={GardenScreen} />
            <Drawer.Screen name="Orders" component={OrdersScreen} />
            <Drawer.Screen name="Settings" component={SettingsScreen} />
        </Drawer.Navigator>
    );
}
