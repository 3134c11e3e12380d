import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Footnote } from '@/components/footnote';
import { ScreenBody, ScreenFooter } from '@/components/screen';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import type { PuzzleRoutes } from '@/lib/navigation/puzzle-routes';
import { CheckoutProgressCard } from '../components/checkout-progress-card';
import { FailureCard } from '../components/failure-card';
import { OrderSummary } from '../components/order-summary';
import { PuzzlePreview } from '../components/puzzle-preview';
import { PuzzleStep } from '../components/puzzle-step';
import { ServiceNotice } from '../components/service-notice';
import { useCheckout } from '../hooks/use-checkout';
import { usePrices } from '../hooks/use-prices';
import { requiresNewDesign } from '../order-failure';

type ReviewScreenProps = NativeStackScreenProps<PuzzleRoutes, 'PuzzleReview'>;

/** Owns the checkout state, so that upload progress renders nothing else on the screen. */
function CheckoutControls({ route, navigation }: ReviewScreenProps) {
    const { t } = useTranslation();
    const { design, draftId } = route.params;
    const isOnline = useIsOnline();
    const priceCents = usePrices().data?.get(design.pieces);
    const { progress, failureReason, start, cancel } = useCheckout();

    if (progress) return <CheckoutProgressCard progress={progress} onCancel={cancel} />;
    if (failureReason && requiresNewDesign(failureReason)) {
        return (
            <>
                <FailureCard reason={failureReason} />
                <Button
                    label={t('puzzle.review.changeDesign')}
                    onPress={() => navigation.popTo('PuzzleSize', { assetId: design.assetId })}
                />
            </>
        );
    }
    return (
        <>
            {failureReason && isOnline ? <FailureCard reason={failureReason} /> : <ServiceNotice />}
            <Button
                label={t(failureReason ? 'common.retry' : 'puzzle.review.checkout')}
                disabled={!isOnline || priceCents === undefined}
                onPress={() => priceCents !== undefined && start({ design, priceCents, draftId })}
            />
        </>
    );
}

export function ReviewScreen(props: ReviewScreenProps) {
    const { t } = useTranslation();
    const { design } = props.route.params;
    const priceCents = usePrices().data?.get(design.pieces);
    return (
        <PuzzleStep step="review" assetId={design.assetId}>
            {(photo) => (
                <>
                    <ScreenBody className="gap-5">
                        <PuzzlePreview uri={photo.uri} design={design} />
                        <View className="gap-3">
                            <OrderSummary design={design} priceCents={priceCents} />
                            <View className="gap-2 px-4">
                                <Footnote icon={Lock} text={t('puzzle.review.privacy')} />
                                <Footnote icon={Truck} text={t('puzzle.review.shipping')} />
                            </View>
                        </View>
                    </ScreenBody>
                    <ScreenFooter>
                        <CheckoutControls {...props} />
                    </ScreenFooter>
                </>
            )}
        </PuzzleStep>
    );
}
