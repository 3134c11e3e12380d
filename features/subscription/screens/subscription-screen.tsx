import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FeatureRow } from '@/components/feature-row';
import { EXAMPLE_PLANTS } from '@/components/garden/example-plants';
import { GardenScene } from '@/components/garden/garden-scene';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { formatFullDate } from '@/lib/dates/format-date';
import { toLocalDate } from '@/lib/dates/local-date';
import { PurchaseFooter } from '../components/purchase-footer';
import { SubscriberFooter } from '../components/subscriber-footer';
import { useBillingAction } from '../hooks/use-billing-action';
import { useSubscription } from '../hooks/use-subscription';

const BENEFITS = [
    { key: 'noAds', icon: Sparkles },
    { key: 'garden', icon: Sprout },
    { key: 'family', icon: LayoutGrid },
] as const;

function useStatusText(): string | null {
    const { t } = useTranslation();
    const { subscription, isStoreUnreachable } = useSubscription();
    if (!subscription) return null;
    const { active, expiresAt, lastCheckedAt } = subscription;
    const withDate = (time: number) => ({ date: formatFullDate(toLocalDate(time)) });
    if (active && isStoreUnreachable) {
        return t('subscription.status.lastKnown', withDate(lastCheckedAt));
    }
    if (expiresAt === null) return active ? t('subscription.status.active') : null;
    return t(`subscription.status.${active ? 'activeUntil' : 'expired'}`, withDate(expiresAt));
}

export function SubscriptionScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isActive } = useSubscription();
    const statusText = useStatusText();
    const billingAction = useBillingAction();

    return (
        <Screen>
            <ScrollView className="flex-1" contentContainerClassName="grow px-3 py-1" tabIndex={0}>
                <GardenScene
                    plants={EXAMPLE_PLANTS}
                    description={t('garden.exampleDescription')}
                    className="grow"
                >
                    <IconButton
                        icon={X}
                        label={t('common.close')}
                        onPress={() => navigation.goBack()}
                        className="absolute top-2.5 left-2.5 z-10 bg-card"
                    />
                </GardenScene>
                <View className="gap-3.5 px-3 pt-5">
                    <View>
                        <Text role="heading" variant="title">
                            {t('subscription.name')}
                        </Text>
                        {statusText && (
                            <Text
                                variant="secondary"
                                weight="semibold"
                                color={isActive ? 'success' : 'accent'}
                            >
                                {statusText}
                            </Text>
                        )}
                    </View>
                    {BENEFITS.map(({ key, icon }) => (
                        <FeatureRow
                            key={key}
                            icon={icon}
                            title={t(`subscription.benefits.${key}.title`)}
                            message={t(`subscription.benefits.${key}.message`)}
                        />
                    ))}
                    <Text variant="caption" color="muted" className="pt-1">
                        {t('subscription.terms')}
                    </Text>
                </View>
            </ScrollView>
            {/* With large text, the actions scroll instead of covering the offer. */}
            <ScrollView className="max-h-[60%] grow-0" alwaysBounceVertical={false}>
                {isActive ? (
                    <SubscriberFooter outcome={billingAction.outcome} />
                ) : (
                    <PurchaseFooter {...billingAction} />
                )}
            </ScrollView>
        </Screen>
    );
}
