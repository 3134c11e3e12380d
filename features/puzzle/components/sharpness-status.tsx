import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { Framing } from '../hooks/use-framing';

/** Says whether the crop prints sharply and, if not, what to do. */
export function SharpnessStatus({ framing }: { framing: Framing }) {
    const { t } = useTranslation();
    const { isSharp, canBeSharp, orientation, spec } = framing;
    const problem = canBeSharp
        ? t('puzzle.framing.tooSmall')
        : t(`puzzle.framing.tooSmallIn.${orientation}`);
    const message = isSharp
        ? t('puzzle.framing.sharp', { size: t('puzzle.inches', { ...spec.inches }) })
        : problem;
    useAnnouncement(message);
    // The height fits two lines, so the photo does not move under the finger when the text changes.
    return (
        <View className="min-h-[3.25rem] flex-1 flex-row items-center justify-center gap-2">
            <Icon
                icon={isSharp ? CircleCheck : TriangleAlert}
                size={18}
                color={isSharp ? 'success' : 'accent'}
            />
            <Text variant="caption" weight="semibold" className="shrink">
                {message}
            </Text>
        </View>
    );
}
