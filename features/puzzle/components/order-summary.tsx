import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { formatPrice } from '@/features/orders';
import { mergeClasses } from '@/lib/merge-classes';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import { getPrintSpec } from '../print-specs';

function SummaryRow(props: { label: string; value: string; isTotal?: boolean }) {
    const { label, value, isTotal } = props;
    const weight = isTotal ? 'bold' : undefined;
    return (
        <View
            accessible
            className={mergeClasses(
                'flex-row flex-wrap justify-between gap-x-4 border-border',
                isTotal ? 'py-3.5' : 'border-b py-2.5'
            )}
        >
            <Text weight={weight} color={isTotal ? 'foreground' : 'muted'}>
                {label}
            </Text>
            <Text weight={weight} className="shrink">
                {value}
            </Text>
        </View>
    );
}

export function OrderSummary(props: { design: PuzzleDesign; priceCents: number | undefined }) {
    const { t } = useTranslation();
    const { design, priceCents } = props;
    const { pieces, orientation } = design;
    const size = t('puzzle.inches', { ...getPrintSpec(pieces, orientation).inches });
    return (
        <View className="rounded-card bg-card px-4">
            <SummaryRow label={t('puzzle.review.puzzle')} value={t('puzzle.pieces', { pieces })} />
            <SummaryRow
                label={t('puzzle.review.size')}
                value={t(`puzzle.review.sizeIn.${orientation}`, { size })}
            />
            <SummaryRow label={t('puzzle.review.packaging')} value={t('puzzle.review.tin')} />
            <SummaryRow
                isTotal
                label={t('puzzle.review.price')}
                value={priceCents === undefined ? '—' : formatPrice(priceCents)}
            />
        </View>
    );
}
