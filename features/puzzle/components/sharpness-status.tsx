import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { Framing } from '../hooks/use-framing';

/** Fixes the height at any text size, so that a longer message does not move the photo mid-drag. */
const THREE_BLANK_LINES = '\u200b\n\u200b\n\u200b';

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
    return (
        <View className="flex-1 flex-row items-center justify-center">
            <Text aria-hidden variant="caption">
                {THREE_BLANK_LINES}
            </Text>
            <Icon
                icon={isSharp ? CircleCheck : TriangleAlert}
                size={18}
                color={isSharp ? 'success' : 'accent'}
            />
            <Text variant="caption" weight="semibold" className="ml-2 shrink">
                {message}
            </Text>
        </View>
    );
}
