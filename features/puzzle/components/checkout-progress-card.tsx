import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useTheme } from '@/theme/theme-scope';
import type { CheckoutProgress } from '../hooks/use-checkout';

const ANNOUNCEMENT_STEP_PERCENT = 25;

function ProgressBar({ percent }: { percent: number }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percent}%` as const, { duration: 200 }),
    }));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('puzzle.progress.label')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="mr-3 mb-3 h-1.5 overflow-hidden rounded-full bg-border"
        >
            <Animated.View
                style={[
                    { flex: 1, borderRadius: 3, backgroundColor: colors.foreground },
                    fillStyle,
                ]}
            />
        </View>
    );
}

export function CheckoutProgressCard(props: { progress: CheckoutProgress; onCancel: () => void }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { progress, onCancel } = props;
    const { step } = progress;
    const percent = step === 'uploading' ? progress.percent : 0;
    const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);
    useAnnouncement(t(`puzzle.progress.${step}`, { percent: announcedPercent }));
    // Once the photo is on the server, the order is cancelled from Orders.
    const canCancel = step !== 'creating' && step !== 'paying';
    return (
        <View className="min-h-[70px] justify-center rounded-card bg-card py-1 pr-1 pl-4">
            <View className="flex-row items-center gap-3">
                {step !== 'uploading' && <ActivityIndicator aria-hidden color={colors.muted} />}
                <Text variant="secondary" weight="semibold" className="flex-1 py-2">
                    {t(`puzzle.progress.${step}`, { percent })}
                </Text>
                {canCancel && (
                    <Button
                        variant="plain"
                        size="small"
                        className="px-3"
                        label={t('common.cancel')}
                        onPress={onCancel}
                    />
                )}
            </View>
            {step === 'uploading' && <ProgressBar percent={percent} />}
        </View>
    );
}
