import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flower } from '@/components/flower/flower';
import { DrawerHeader } from '@/components/header';
import { Screen, ScreenBody } from '@/components/screen';
import { Text } from '@/components/text';
import { ReminderSettingsGroup } from '@/features/reminder';
import { SubscriptionSettingsGroup } from '@/features/subscription';
import { useServices } from '@/lib/services/services-context';
import { DeleteLocalData } from '../components/delete-local-data';
import { OrderingGroup } from '../components/ordering-group';
import { PhotosGroup } from '../components/photos-group';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { appVersion } = useServices();
    return (
        <Screen surface="grouped">
            <DrawerHeader title={t('settings.title')} />
            <ScreenBody className="gap-5 pt-2">
                <PhotosGroup />
                <ReminderSettingsGroup />
                <SubscriptionSettingsGroup />
                <OrderingGroup />
                <DeleteLocalData />
                <View className="items-center gap-2 pt-1">
                    <Flower size={28} />
                    <Text variant="caption" color="muted">
                        {t('settings.version', { version: appVersion })}
                    </Text>
                </View>
            </ScreenBody>
        </Screen>
    );
}
