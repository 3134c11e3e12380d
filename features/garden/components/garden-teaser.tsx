import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EXAMPLE_PLANTS } from '@/components/garden/example-plants';
import { GardenScene } from '@/components/garden/garden-scene';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function GardenTeaser({ hasExpired }: { hasExpired: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const variant = hasExpired ? 'expired' : 'free';
    return (
        <>
            <GardenScene
                plants={EXAMPLE_PLANTS}
                description={t('garden.exampleDescription')}
                className="grow"
            >
                <View className="m-3 mb-0 flex-row items-center gap-1.5 self-start rounded-full bg-card px-3 py-1.5">
                    <Icon icon={Lock} size={14} />
                    <Text variant="caption" weight="semibold">
                        {t('subscription.name')}
                    </Text>
                </View>
            </GardenScene>
            <View className="gap-1.5 px-2 py-2">
                <Text role="heading" variant="section">
                    {t(`garden.teaser.${variant}.title`)}
                </Text>
                <Text variant="secondary" color="muted">
                    {t(`garden.teaser.${variant}.message`)}
                </Text>
            </View>
            <Button
                className="mx-1"
                label={t('garden.teaser.action')}
                onPress={() => navigation.navigate('Subscription')}
            />
        </>
    );
}
