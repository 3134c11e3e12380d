import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/text';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useServices } from '@/lib/services/services-context';
import { useSubscription } from '../hooks/use-subscription';

function AdFrame({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View className="mt-6 rounded-collage bg-control px-4 pb-4">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="caption" weight="semibold" color="muted" className="py-3">
                    {t('subscription.ad.label')}
                </Text>
                <Pressable
                    role="button"
                    onPress={() => navigation.navigate('Subscription')}
                    className="min-h-11 justify-center active:opacity-60"
                >
                    <Text variant="caption" weight="semibold" color="accent">
                        {t('subscription.ad.remove')}
                    </Text>
                </Pressable>
            </View>
            {children}
        </View>
    );
}

/** An ad for an online user who is known to be free. Otherwise it takes no space. */
export function AdCard() {
    const { AdSlot } = useServices();
    const isOnline = useIsOnline();
    const { isKnownFree } = useSubscription();
    return isOnline && isKnownFree ? <AdSlot Frame={AdFrame} /> : null;
}
