import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { ErrorState } from '@/components/empty-state';
import { DrawerHeaderBar } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen, ScreenBody, useBottomPadding } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useTheme } from '@/theme/theme-scope';
import { CancelOrderSheet } from '../components/cancel-order-sheet';
import { NoOrders } from '../components/no-orders';
import { OrderCard } from '../components/order-card';
import { useOrders } from '../hooks/use-orders';
import type { PuzzleOrder } from '../puzzle-order';

export function OrdersScreen() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const paddingBottom = useBottomPadding();
    const { stored, isOnline, hasSyncFailed, isServerListEmpty, isRefreshing, refresh } =
        useOrders();
    const [orderToCancel, setOrderToCancel] = useState<PuzzleOrder | null>(null);
    const orders = stored.data ?? [];

    const refreshControl = (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.muted}
            colors={[colors.foreground]}
            progressBackgroundColor={colors.control}
        />
    );

    return (
        <Screen surface="grouped">
            <DrawerHeaderBar>
                <Text role="heading" variant="title" className="flex-1">
                    {t('orders.title')}
                </Text>
                <IconButton
                    icon={RefreshCw}
                    label={t('orders.refresh')}
                    className="bg-card"
                    disabled={!isOnline || isRefreshing}
                    onPress={refresh}
                />
            </DrawerHeaderBar>
            {!isOnline && (
                <Notice icon={WifiOff} message={t('orders.offline')} className="mx-4 mt-1 mb-2" />
            )}
            {isOnline && hasSyncFailed && (
                <Notice
                    isError
                    icon={CircleAlert}
                    message={t('orders.syncFailed')}
                    action={{ label: t('common.retry'), onPress: refresh }}
                    className="mx-4 mt-1 mb-2"
                />
            )}
            {orders.length > 0 ? (
                <FlashList
                    // A new order is first in the list, so the list restarts at the top for it.
                    key={orders[0]?.localId}
                    data={orders}
                    keyExtractor={(order) => order.localId}
                    getItemType={(order) => order.status}
                    renderItem={({ item }) => (
                        <OrderCard order={item} isOnline={isOnline} onCancel={setOrderToCancel} />
                    )}
                    refreshControl={refreshControl}
                    contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
                />
            ) : (
                <ScreenBody refreshControl={refreshControl}>
                    {stored.isPending && (
                        <View accessible role="progressbar" aria-label={t('orders.loading')}>
                            <Skeleton className="mb-3 h-44" />
                            <Skeleton className="h-44" />
                        </View>
                    )}
                    {stored.isError && (
                        <ErrorState
                            title={t('orders.loadFailed.title')}
                            message={t('orders.loadFailed.message')}
                            onRetry={stored.refetch}
                        />
                    )}
                    {stored.isSuccess && <NoOrders isServerListEmpty={isServerListEmpty} />}
                </ScreenBody>
            )}
            <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(null)} />
        </Screen>
    );
}
