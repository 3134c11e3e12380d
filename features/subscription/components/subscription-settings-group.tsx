import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list/list-group';
import { ListRow } from '@/components/list/list-row';
import { useBlurEffect } from '@/lib/hooks/use-blur-effect';
import { useBillingAction } from '../hooks/use-billing-action';
import { useSubscription } from '../hooks/use-subscription';
import { BillingNotice } from './billing-notice';

/** The subscription group of the Settings screen. */
export function SubscriptionSettingsGroup() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isActive, hasExpired, isLoading } = useSubscription();
    const inactiveKey = hasExpired ? 'expired' : 'free';
    const { startAction, runningAction, outcome, clearOutcome } = useBillingAction();
    useBlurEffect(clearOutcome);
    return (
        <ListGroup
            title={t('subscription.settings.title')}
            notice={outcome && <BillingNotice outcome={outcome} />}
        >
            <ListRow
                icon={Sprout}
                tint="green"
                label={t('subscription.name')}
                value={
                    isLoading
                        ? undefined
                        : t(`subscription.settings.${isActive ? 'active' : inactiveKey}`)
                }
                hasChevron
                onPress={() => navigation.navigate('Subscription')}
            />
            <ListRow
                icon={RotateCcw}
                tint="violet"
                label={t('subscription.restore')}
                isLoading={runningAction === 'restore'}
                onPress={() => startAction('restore')}
            />
        </ListGroup>
    );
}
