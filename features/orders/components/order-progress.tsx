import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { mergeClasses } from '@/lib/merge-classes';
import { FULFILMENT_STATUSES, type OrderStatus } from '../puzzle-order';

const STEP_PAIRS = [FULFILMENT_STATUSES.slice(0, 2), FULFILMENT_STATUSES.slice(2)];

function ProgressStep({ step, currentIndex }: { step: OrderStatus; currentIndex: number }) {
    const { t } = useTranslation();
    const index = FULFILMENT_STATUSES.indexOf(step);
    return (
        <View className="flex-1 gap-1.5">
            <View
                className={mergeClasses(
                    'h-1 rounded-full',
                    index <= currentIndex ? 'bg-success' : 'bg-border'
                )}
            />
            <Text variant="caption" color={index === currentIndex ? 'foreground' : 'muted'}>
                {t(`orders.status.${step}`)}
            </Text>
        </View>
    );
}

/**
 * Two steps of equal width. An invisible copy of the longest label sizes each step, so that large
 * text wraps the pairs into two equal rows. The steps are absolute, because Yoga would stretch a
 * pair with growing children to the whole row.
 */
function StepPair({ steps, currentIndex }: { steps: OrderStatus[]; currentIndex: number }) {
    const { t } = useTranslation();
    return (
        <View className="grow flex-row gap-1 pt-2.5">
            {steps.map((step) => (
                <Text key={step} aria-hidden variant="caption" className="opacity-0">
                    {t('orders.status.delivered')}
                </Text>
            ))}
            <View className="absolute inset-0 flex-row gap-1">
                {steps.map((step) => (
                    <ProgressStep key={step} step={step} currentIndex={currentIndex} />
                ))}
            </View>
        </View>
    );
}

/** The steps from payment to delivery. Renders nothing for a status outside them. */
export function OrderProgress({ status }: { status: OrderStatus }) {
    const { t } = useTranslation();
    const currentIndex = FULFILMENT_STATUSES.indexOf(status);
    if (currentIndex < 0) return null;
    return (
        <View
            accessible
            role="img"
            aria-label={t('orders.progress', {
                status: t(`orders.status.${status}`),
                step: currentIndex + 1,
                stepCount: FULFILMENT_STATUSES.length,
            })}
            className="flex-row flex-wrap gap-x-1 gap-y-3 pt-1"
        >
            {STEP_PAIRS.map((steps) => (
                <StepPair key={steps[0]} steps={steps} currentIndex={currentIndex} />
            ))}
        </View>
    );
}
