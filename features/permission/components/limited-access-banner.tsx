import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useChangeSelection } from '../hooks/use-change-selection';
import { usePhotoAccess } from '../hooks/use-photo-access';

/** Renders nothing unless access is limited. */
export function LimitedAccessBanner() {
    const { t } = useTranslation();
    const changeSelection = useChangeSelection();
    if (usePhotoAccess() !== 'limited') return null;
    return (
        <Notice
            icon={Images}
            message={t('permission.limitedAccess')}
            action={{ label: t('permission.changeSelection'), onPress: changeSelection }}
        />
    );
}
