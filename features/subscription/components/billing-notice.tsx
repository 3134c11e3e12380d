import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { BillingOutcome } from '../hooks/use-billing-action';

const ICONS = {
    purchased: CircleCheck,
    restored: CircleCheck,
    pending: Clock,
    cancelled: Info,
    nothingToRestore: Info,
    unavailable: CircleAlert,
    failed: CircleAlert,
    restoreFailed: CircleAlert,
};

export function BillingNotice({ outcome }: { outcome: BillingOutcome }) {
    const { t } = useTranslation();
    const message = t(`subscription.outcome.${outcome}`);
    const isError = ICONS[outcome] === CircleAlert;
    // Notice announces only errors.
    useAnnouncement(isError ? undefined : message);
    return <Notice icon={ICONS[outcome]} message={message} isError={isError} />;
}
