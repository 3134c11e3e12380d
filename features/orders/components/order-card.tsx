import Puzzle from 'lucide-react-native/icons/puzzle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Photo } from '@/components/photo';
import { Text, type TextColor } from '@/components/text';
import { formatFullDate } from '@/lib/dates/format-date';
import { toLocalDate } from '@/lib/dates/local-date';
import { formatPrice, type OrderStatus } from '../puzzle-order';
import { OrderActions, type OrderActionsProps } from './order-actions';
import { OrderNotes } from './order-notes';
import { OrderProgress } from './order-progress';

const STATUS_COLORS: Record<OrderStatus, TextColor> = {
    draft: 'muted',
    uploading: 'muted',
    awaiting_payment: 'accent',
    paid: 'success',
    printing: 'success',
    shipped: 'success',
    delivered: 'success',
    cancelled: 'muted',
    failed: 'destructive',
};

function Thumbnail({ uri }: { uri: string | null }) {
    const className = 'h-[72px] w-[72px] items-center justify-center rounded-thumbnail bg-control';
    if (uri) return <Photo uri={uri} className={className} />;
    return (
        <View className={className}>
            <Icon icon={Puzzle} size={28} color="muted" />
        </View>
    );
}

export const OrderCard = memo(function OrderCard(props: OrderActionsProps) {
    const { t } = useTranslation();
    const { order } = props;
    return (
        <View className="mb-3 gap-3 rounded-card bg-card p-3.5">
            <View accessible className="flex-row gap-3.5">
                <Thumbnail uri={order.thumbnail} />
                <View className="flex-1 gap-0.5">
                    <View className="flex-row flex-wrap justify-between gap-x-3">
                        <Text weight="semibold">
                            {t('puzzle.pieces', { pieces: order.pieces })}
                        </Text>
                        <Text>{formatPrice(order.priceCents)}</Text>
                    </View>
                    <Text variant="secondary" color="muted">
                        {formatFullDate(toLocalDate(Date.parse(order.createdAt)))}
                    </Text>
                    <Text variant="secondary" weight="semibold" color={STATUS_COLORS[order.status]}>
                        {t(`orders.status.${order.status}`)}
                    </Text>
                </View>
            </View>
            <OrderProgress status={order.status} />
            <OrderNotes order={order} />
            {/* The key resets the buttons' state when the list recycles this card. */}
            <OrderActions key={order.localId} {...props} />
        </View>
    );
});
