import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useOrderPage } from '../hooks/use-order-actions';
import type { PuzzleOrder } from '../puzzle-order';

export interface OrderActionsProps {
    order: PuzzleOrder;
    isOnline: boolean;
    onCancel: (order: PuzzleOrder) => void;
}

export function OrderActions({ order, isOnline, onCancel }: OrderActionsProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const orderPage = useOrderPage();
    const errorMessage = orderPage.isError ? t('orders.browserFailed') : undefined;
    useAnnouncement(errorMessage);

    const { localId, design, serverOrderId, checkoutUrl, trackingUrl } = order;
    const isDraft = serverOrderId === null;
    if (!isDraft && !checkoutUrl && !trackingUrl) return null;

    const buttonProps = { size: 'small', className: 'grow', disabled: !isOnline } as const;
    return (
        <View className="flex-row flex-wrap gap-2">
            {(isDraft || checkoutUrl !== null) && (
                <Button
                    {...buttonProps}
                    variant="secondary"
                    label={t(isDraft ? 'orders.discard.action' : 'orders.cancel.action')}
                    disabled={!isDraft && !isOnline}
                    onPress={() => onCancel(order)}
                />
            )}
            {isDraft && design !== null && (
                <Button
                    {...buttonProps}
                    label={t('orders.resume')}
                    onPress={() =>
                        navigation.navigate('Puzzle', {
                            screen: 'PuzzleReview',
                            params: { design, draftId: localId },
                        })
                    }
                />
            )}
            {checkoutUrl !== null && (
                <Button
                    {...buttonProps}
                    label={t('orders.finishCheckout')}
                    isLoading={orderPage.isPending}
                    onPress={() => orderPage.mutate({ page: 'checkout', url: checkoutUrl })}
                />
            )}
            {trackingUrl !== null && (
                <Button
                    {...buttonProps}
                    variant="secondary"
                    icon={Truck}
                    label={t('orders.track')}
                    onPress={() => orderPage.mutate({ page: 'tracking', url: trackingUrl })}
                />
            )}
            {errorMessage !== undefined && (
                <Text role="alert" variant="caption" color="destructive" className="w-full">
                    {errorMessage}
                </Text>
            )}
        </View>
    );
}
