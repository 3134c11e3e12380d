import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen';
import { useServices } from '@/lib/services/services-context';
import type { useBillingAction } from '../hooks/use-billing-action';
import { BillingNotice } from './billing-notice';

export function PurchaseFooter({
    startAction,
    runningAction,
    outcome,
}: ReturnType<typeof useBillingAction>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { billing } = useServices();
    const offerQuery = useQuery({
        queryKey: ['subscription', 'offer'],
        queryFn: () => billing.getOffer(),
        refetchOnReconnect: true,
    });
    const offer = offerQuery.data;
    const isUnavailable = !offer && offerQuery.isError;
    const shownOutcome = isUnavailable ? 'unavailable' : outcome;

    return (
        <ScreenFooter>
            {shownOutcome && <BillingNotice outcome={shownOutcome} />}
            {offer ? (
                <Button
                    label={t(`subscription.subscribe.${offer.period}`, { price: offer.priceText })}
                    isLoading={runningAction === 'purchase'}
                    disabled={runningAction === 'restore'}
                    onPress={() => startAction('purchase')}
                />
            ) : (
                <Button
                    label={t(isUnavailable ? 'common.retry' : 'subscription.loadingPrice')}
                    isLoading={!isUnavailable}
                    onPress={() => offerQuery.refetch()}
                />
            )}
            <View className="-my-1 flex-row flex-wrap justify-center">
                <Button
                    variant="plain"
                    size="small"
                    label={t('subscription.restore')}
                    isLoading={runningAction === 'restore'}
                    disabled={runningAction === 'purchase'}
                    onPress={() => startAction('restore')}
                />
                <Button
                    variant="plain"
                    size="small"
                    label={t('subscription.privacy')}
                    onPress={() => navigation.navigate('Privacy')}
                />
            </View>
        </ScreenFooter>
    );
}
