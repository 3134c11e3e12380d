import { useTranslation } from 'react-i18next';
import { DrawerHeader } from '@/components/header';
import { Screen, ScreenBody } from '@/components/screen';
import { useSubscription } from '@/features/subscription';
import { GardenSkeleton } from '../components/garden-skeleton';
import { GardenTeaser } from '../components/garden-teaser';
import { SubscriberGarden } from '../components/subscriber-garden';

function GardenContent() {
    const { isActive, isLoading, hasExpired } = useSubscription();
    if (isLoading) return <GardenSkeleton />;
    return isActive ? <SubscriberGarden /> : <GardenTeaser hasExpired={hasExpired} />;
}

export function GardenScreen() {
    const { t } = useTranslation();
    return (
        <Screen>
            <DrawerHeader title={t('garden.title')} />
            <ScreenBody className="gap-3 px-3">
                <GardenContent />
            </ScreenBody>
        </Screen>
    );
}
