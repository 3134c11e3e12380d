import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { flowerColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme-scope';
import { countNewestPlantPetals, PETALS_PER_FLOWER } from '../garden-progress';
import { usePetalQueue } from '../hooks/use-petal-queue';

const STATUS_ICONS = {
    unearned: { icon: CircleDashed, color: 'muted' },
    queued: { icon: Clock, color: 'muted' },
    sent: { icon: CircleCheck, color: 'success' },
    failed: { icon: CircleAlert, color: 'destructive' },
} as const;

const SEGMENT_INDEXES = Array.from({ length: PETALS_PER_FLOWER }, (_, index) => index);

function FlowerProgress({ petals }: { petals: number }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const filledCount = countNewestPlantPetals(petals);
    return (
        <>
            <View
                accessible
                role="progressbar"
                aria-label={t('garden.progress.label')}
                aria-valuemin={0}
                aria-valuemax={PETALS_PER_FLOWER}
                aria-valuenow={filledCount}
                className="flex-row gap-1"
            >
                {SEGMENT_INDEXES.map((index) => (
                    <View
                        key={index}
                        className="h-1.5 flex-1 rounded-full"
                        style={{
                            backgroundColor:
                                index < filledCount ? flowerColors.coral.ramp[1] : colors.border,
                        }}
                    />
                ))}
            </View>
            <Text variant="secondary" color="muted">
                {petals === 0
                    ? t('garden.progress.empty')
                    : t('garden.progress.remaining', { count: PETALS_PER_FLOWER - filledCount })}
            </Text>
        </>
    );
}

/** Today's petal and the progress to the next flower. */
export function PetalProgress({ petals }: { petals: number }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const queue = usePetalQueue();
    const status = queue?.todayStatus ?? 'unearned';
    return (
        <View className="gap-3 px-2 pt-2">
            {queue && (
                <View accessible className="flex-row items-center gap-3">
                    <View className="flex-1">
                        <Text weight="semibold">{t(`garden.today.${status}`)}</Text>
                        {status === 'failed' && (
                            <Text variant="secondary" color="muted">
                                {t('garden.today.checkClock')}
                            </Text>
                        )}
                        {queue.queuedCount > 0 && (
                            <Text variant="secondary" color="muted">
                                {t('garden.today.queuedCount', { count: queue.queuedCount })}
                            </Text>
                        )}
                    </View>
                    <Icon {...STATUS_ICONS[status]} size={24} />
                </View>
            )}
            <FlowerProgress petals={petals} />
            {queue?.todayStatus === null && (
                <Button
                    variant="secondary"
                    size="small"
                    label={t('garden.today.openToday')}
                    onPress={() =>
                        navigation.navigate('Main', { screen: 'Today', params: undefined })
                    }
                />
            )}
        </View>
    );
}
