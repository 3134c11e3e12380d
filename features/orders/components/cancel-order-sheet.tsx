import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { hasErrorCode } from '@/lib/api/order-errors';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useOrderCancellation } from '../hooks/use-order-actions';
import type { PuzzleOrder } from '../puzzle-order';

/** Confirms discarding a draft or cancelling an unpaid order. Open while `order` is set. */
export function CancelOrderSheet(props: { order: PuzzleOrder | null; onClose: () => void }) {
    const { t } = useTranslation();
    const cancellation = useOrderCancellation();
    // The last order keeps the text stable while the sheet slides out.
    const [order, setOrder] = useState(props.order);
    if (props.order && props.order !== order) setOrder(props.order);

    const kind = order?.serverOrderId ? 'cancel' : 'discard';
    const isAlreadyPaid = hasErrorCode(cancellation.error, 'invalid_transition');
    const failureMessage = t(isAlreadyPaid ? 'orders.cancel.alreadyPaid' : `orders.${kind}.failed`);
    useAnnouncement(cancellation.isError ? failureMessage : undefined);

    function closeSheet() {
        cancellation.reset();
        props.onClose();
    }

    return (
        <Sheet isOpen={props.order !== null} title={t(`orders.${kind}.title`)} onClose={closeSheet}>
            {cancellation.isError ? (
                <Text role="alert" variant="secondary" color="destructive" className="px-1 pb-2">
                    {failureMessage}
                </Text>
            ) : (
                <Text variant="secondary" color="muted" className="px-1 pb-2">
                    {t(`orders.${kind}.message`)}
                </Text>
            )}
            {order && !isAlreadyPaid && (
                <Button
                    variant="destructive"
                    label={t(`orders.${kind}.confirm`)}
                    isLoading={cancellation.isPending}
                    onPress={() => cancellation.mutate(order, { onSuccess: closeSheet })}
                />
            )}
            <Button variant="secondary" label={t(`orders.${kind}.keep`)} onPress={closeSheet} />
        </Sheet>
    );
}
