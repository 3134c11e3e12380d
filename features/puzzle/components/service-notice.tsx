import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { usePrices } from '../hooks/use-prices';

/** Explains why ordering cannot go on: no connection, or no prices. Otherwise renders nothing. */
export function ServiceNotice() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { isLoadingError, refetch } = usePrices();
    if (!isOnline) return <Notice isError icon={WifiOff} message={t('puzzle.offline')} />;
    if (!isLoadingError) return null;
    return (
        <Notice
            isError
            icon={CircleAlert}
            message={t('puzzle.failures.serviceUnavailable.title')}
            action={{ label: t('common.retry'), onPress: refetch }}
        />
    );
}
