import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Flower } from '@/components/flower/flower';
import { Icon } from '@/components/icon';
import { ScreenBody } from '@/components/screen';
import { Text } from '@/components/text';
import { mergeClasses } from '@/lib/merge-classes';

const ENTRIES = [
    { routeName: 'Today', icon: Images },
    { routeName: 'Streak', icon: CalendarCheck },
    { routeName: 'Garden', icon: Sprout },
    { routeName: 'Orders', icon: Puzzle },
    { routeName: 'Settings', icon: Settings },
] as const;

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isOpen = useDrawerStatus() === 'open';
    const tabIndex = isOpen ? 0 : -1;

    function openRoute(routeName: string) {
        navigation.navigate(routeName);
        navigation.closeDrawer();
    }

    return (
        <View className="flex-1" style={{ paddingTop: insets.top }} aria-hidden={!isOpen}>
            <ScreenBody className="gap-1 px-3" tabIndex={tabIndex}>
                <View className="flex-row items-center gap-3 px-3 pt-4 pb-6">
                    <Flower size={36} />
                    {/* The wordmark has a fixed size, like the drawer that it must fit. */}
                    <Text
                        variant="title"
                        allowFontScaling={false}
                        className="text-[28px] leading-[34px]"
                    >
                        {t('common.appName')}
                    </Text>
                </View>
                {ENTRIES.map(({ routeName, icon }) => {
                    const isCurrent = state.routes[state.index]?.name === routeName;
                    const color = isCurrent ? 'background' : 'foreground';
                    return (
                        <Pressable
                            key={routeName}
                            role="link"
                            accessibilityState={{ selected: isCurrent }}
                            tabIndex={tabIndex}
                            onPress={() => openRoute(routeName)}
                            className={mergeClasses(
                                'min-h-[52px] flex-row items-center gap-4 rounded-card px-4 py-2 active:opacity-60',
                                isCurrent && 'bg-foreground'
                            )}
                        >
                            <Icon icon={icon} size={22} color={color} />
                            <Text weight="semibold" color={color} className="flex-1">
                                {t(`common.drawer.${routeName}`)}
                            </Text>
                        </Pressable>
                    );
                })}
                <View className="mt-auto flex-row items-center gap-3 px-4 pt-6">
                    <Icon icon={Lock} size={16} color="muted" />
                    <Text variant="caption" color="muted" className="flex-1">
                        {t('common.drawer.privacyNote')}
                    </Text>
                </View>
            </ScreenBody>
        </View>
    );
}
