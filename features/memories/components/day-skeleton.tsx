import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/skeleton';

export function DaySkeleton() {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('memories.loading')}
            className="flex-1 overflow-hidden px-3"
        >
            {['first', 'second'].map((key) => (
                <View key={key} className="gap-2.5 pt-5">
                    <Skeleton className="ml-1.5 h-[22px] w-40 rounded-thumbnail" />
                    <Skeleton className="h-80 rounded-collage" />
                </View>
            ))}
        </View>
    );
}
