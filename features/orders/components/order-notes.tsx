import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/footnote';
import { formatMonthDay } from '@/lib/dates/format-date';
import { toLocalDate } from '@/lib/dates/local-date';
import type { PuzzleOrder } from '../puzzle-order';

function PhotoRetentionNote({ order }: { order: PuzzleOrder }) {
    const { t } = useTranslation();
    if (order.photoDeletedAt) {
        return <Footnote icon={ShieldCheck} text={t('orders.notes.photoDeleted')} />;
    }
    if (!order.photoDeleteAt) {
        return <Footnote icon={Lock} text={t('orders.notes.photoKeptUntilShipped')} />;
    }
    const date = formatMonthDay(toLocalDate(Date.parse(order.photoDeleteAt)));
    return <Footnote icon={Lock} text={t('orders.notes.photoDeleteDate', { date })} />;
}

/** What happens next to the order and to the server's copy of its photo. */
export function OrderNotes({ order }: { order: PuzzleOrder }) {
    const { t } = useTranslation();
    if (order.serverOrderId === null) return null;
    if (order.status === 'awaiting_payment') {
        return <Footnote icon={Clock} text={t('orders.notes.unpaid')} />;
    }
    return (
        <>
            {order.status === 'failed' && <Footnote icon={Undo2} text={t('orders.notes.refund')} />}
            <PhotoRetentionNote order={order} />
        </>
    );
}
