import Puzzle from 'lucide-react-native/icons/puzzle';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list/list-group';
import { ListRow } from '@/components/list/list-row';
import { useOrderingAvailability } from '@/features/puzzle';

function getStatusKey({
    regionCode,
    isRegionSupported,
    isOnline,
}: ReturnType<typeof useOrderingAvailability>) {
    if (regionCode === null) return 'noRegion';
    if (!isRegionSupported) return 'otherRegion';
    return isOnline ? 'available' : 'offline';
}

/** The result of the country check, with its reason. */
export function OrderingGroup() {
    const { t } = useTranslation();
    const availability = useOrderingAvailability();
    const statusKey = getStatusKey(availability);
    return (
        <ListGroup
            title={t('settings.ordering.title')}
            footer={t(`settings.ordering.${statusKey}.reason`, {
                regionCode: availability.regionCode,
            })}
        >
            <ListRow
                icon={Puzzle}
                tint="pink"
                label={t('settings.ordering.label')}
                value={t(`settings.ordering.${statusKey}.value`)}
            />
        </ListGroup>
    );
}
