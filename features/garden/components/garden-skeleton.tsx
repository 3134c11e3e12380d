import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/skeleton';

export function GardenSkeleton() {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('garden.loading')} className="grow gap-3">
            <Skeleton className="max-h-[620px] grow rounded-collage" />
            <Skeleton className="mx-2 mt-2 h-6 w-48" />
            <Skeleton className="mx-2 h-1.5" />
            <Skeleton className="mx-2 h-10" />
        </View>
    );
}
