import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, EmptyStateIcon, ErrorState } from '@/components/empty-state';
import { GardenScene } from '@/components/garden/garden-scene';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Garden } from '@/lib/services/membership-services';
import { BLOOM_STAGE } from '../garden-progress';
import { useGarden } from '../hooks/use-garden';
import { GardenSkeleton } from './garden-skeleton';
import { PetalProgress } from './petal-progress';

const MINUTE_MS = 60_000;

function describePlants({ plants }: Garden, t: TFunction): string {
    if (plants.length === 0) return t('garden.description.empty');
    const bloomCount = plants.filter(({ stage }) => stage >= BLOOM_STAGE).length;
    return t('garden.description.plants', {
        blooms: t('garden.description.blooms', { count: bloomCount }),
        count: plants.length - bloomCount,
    });
}

// The age is never negative, even after the clock was set back.
function describeAge(fetchedAt: number, t: TFunction): string {
    const now = Date.now();
    if (now - fetchedAt < MINUTE_MS) return t('garden.cached.justNow');
    return t('garden.cached.age', { age: formatDistanceStrict(now, fetchedAt) });
}

export function SubscriberGarden() {
    const { t } = useTranslation();
    const { garden, isLoading, isOnline, hasFailed, refetch } = useGarden();

    if (!garden) {
        if (isLoading) return <GardenSkeleton />;
        return isOnline ? (
            <ErrorState
                title={t('garden.error.title')}
                message={t('garden.error.message')}
                onRetry={refetch}
            />
        ) : (
            <EmptyState
                illustration={<EmptyStateIcon icon={CloudOff} />}
                title={t('garden.offline.title')}
                message={t('garden.offline.message')}
            />
        );
    }

    return (
        <>
            {(!isOnline || hasFailed) && (
                <Notice
                    icon={CloudOff}
                    message={t(isOnline ? 'garden.cached.failed' : 'garden.cached.offline', {
                        age: describeAge(garden.fetchedAt, t),
                    })}
                    action={isOnline ? { label: t('common.retry'), onPress: refetch } : undefined}
                />
            )}
            <GardenScene
                plants={garden.plants}
                description={describePlants(garden, t)}
                className="max-h-[620px] grow"
            >
                <View
                    accessible
                    role="heading"
                    aria-label={t('garden.petalTotal', { count: garden.petals })}
                    className="self-start px-5 pt-4"
                >
                    <Text
                        variant="title"
                        maxFontSizeMultiplier={1.3}
                        className="text-[60px] leading-[68px] tracking-[-2.5px]"
                    >
                        {t('garden.petalNumber', { count: garden.petals })}
                    </Text>
                    <Text variant="secondary" weight="semibold">
                        {t('garden.petalUnit', { count: garden.petals })}
                    </Text>
                </View>
            </GardenScene>
            <PetalProgress petals={garden.petals} />
        </>
    );
}
