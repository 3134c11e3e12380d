import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list/list-group';
import { ListRow } from '@/components/list/list-row';
import { useHiddenCount } from '@/features/hidden';
import { useChangeSelection, usePhotoAccess } from '@/features/permission';
import { useServices } from '@/lib/services/services-context';

export function PhotosGroup() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLimited = usePhotoAccess() === 'limited';
    const changeSelection = useChangeSelection();
    const hiddenCount = useHiddenCount();
    const openSettings = useMutation({ mutationFn: useServices().openSystemSettings });
    return (
        <ListGroup title={t('settings.photos.title')}>
            <ListRow
                icon={Images}
                tint="blue"
                label={t('settings.photos.access')}
                value={t(isLimited ? 'settings.photos.limited' : 'settings.photos.full')}
                hasChevron
                onPress={openSettings.mutate}
            />
            {isLimited && (
                <ListRow
                    icon={ImagePlus}
                    tint="violet"
                    label={t('settings.photos.changeSelection')}
                    hasChevron
                    onPress={changeSelection}
                />
            )}
            <ListRow
                icon={EyeOff}
                tint="grey"
                label={t('settings.photos.hidden')}
                value={
                    hiddenCount === undefined
                        ? undefined
                        : t('settings.photos.hiddenCount', { count: hiddenCount })
                }
                hasChevron
                onPress={() => navigation.navigate('HiddenMemories')}
            />
            <ListRow
                icon={Lock}
                tint="green"
                label={t('settings.privacy.link')}
                hasChevron
                onPress={() => navigation.navigate('Privacy')}
            />
        </ListGroup>
    );
}
