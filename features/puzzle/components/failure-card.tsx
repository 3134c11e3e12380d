import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { FailureReason } from '../order-failure';

export function FailureCard({ reason }: { reason: FailureReason }) {
    const { t } = useTranslation();
    const title = t(`puzzle.failures.${reason}.title`);
    useAnnouncement(title);
    return (
        <View
            accessible
            role="alert"
            className="flex-row items-center gap-3 rounded-card bg-card px-4 py-3"
        >
            <Icon icon={CircleAlert} color="destructive" />
            <View className="flex-1">
                <Text variant="secondary" weight="semibold">
                    {title}
                </Text>
                <Text variant="caption" color="muted">
                    {t(`puzzle.failures.${reason}.message`)}
                </Text>
            </View>
        </View>
    );
}
