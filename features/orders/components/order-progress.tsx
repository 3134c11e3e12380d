import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { mergeClasses } from '@/lib/merge-classes';
import { FULFILMENT_STATUSES, type OrderStatus } from '../puzzle-order';

/** The steps from payment to delivery. Renders nothing for a status outside them. */
export function OrderProgress({ status }: { status: OrderStatus }) {
    const { t } = useTranslation();
    const stepIndex = FULFILMENT_STATUSES.indexOf(status);
    if (stepIndex < 0) return null;
    return (
        <View
            accessible
            role="img"
            aria-label={t('orders.progress', {
                status: t(`orders.status.${status}`),
                step: stepIndex + 1,
                stepCount: FULFILMENT_STATUSES.length,
            })}
            className="-mr-1 flex-row flex-wrap gap-y-3 pt-1"
        >
            {/* Each step takes a quarter of the row, or more when large text needs it. */}
            {FULFILMENT_STATUSES.map((step, index) => (
                <View key={step} className="min-w-[24.9%] grow gap-1.5 pr-1">
                    <View
                        className={mergeClasses(
                            'h-1 rounded-full',
                            index <= stepIndex ? 'bg-success' : 'bg-border'
                        )}
                    />
                    <Text variant="caption" color={index === stepIndex ? 'foreground' : 'muted'}>
                        {t(`orders.status.${step}`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}
