import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { useSurface } from './screen';
import { Text } from './text';

function HeaderButton(props: ComponentProps<typeof IconButton>) {
    return <IconButton className={useSurface() === 'grouped' ? 'bg-card' : ''} {...props} />;
}

/** The header of a drawer screen: the menu button, then `children`. */
export function DrawerHeaderBar({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
            <HeaderButton
                icon={Menu}
                label={t('common.openMenu')}
                onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
            {children}
        </View>
    );
}

export function DrawerHeader({ title }: { title: string }) {
    return (
        <DrawerHeaderBar>
            <Text role="heading" variant="title" className="flex-1">
                {title}
            </Text>
        </DrawerHeaderBar>
    );
}

/** The header of a pushed screen. `detail` is a short trailing text, such as "1 of 3". */
export function StackHeader({ title, detail }: { title: string; detail?: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
            <HeaderButton
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
            />
            <Text role="heading" weight="semibold" className="flex-1 text-center">
                {title}
            </Text>
            <View className="min-w-11 items-end">
                {detail !== undefined && (
                    <Text variant="caption" color="muted">
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
}
