import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen';
import { useServices } from '@/lib/services/services-context';
import type { BillingOutcome } from '../hooks/use-billing-action';
import { BillingNotice } from './billing-notice';

export function SubscriberFooter({ outcome }: { outcome: BillingOutcome | undefined }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const storePage = useMutation({ mutationFn: useServices().openStoreSubscriptions });
    return (
        <ScreenFooter>
            {(outcome === 'purchased' || outcome === 'restored') && (
                <BillingNotice outcome={outcome} />
            )}
            {storePage.isError && (
                <Notice isError icon={CircleAlert} message={t('subscription.manageFailed')} />
            )}
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
            <Button
                variant="plain"
                size="small"
                className="-my-1"
                label={t('subscription.manage')}
                onPress={() => storePage.mutate()}
            />
        </ScreenFooter>
    );
}
