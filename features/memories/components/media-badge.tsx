import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { formatDuration } from '@/lib/dates/format-date';
import { palettes } from '@/theme/colors';
import type { MediaItem } from '../media-item';

const GLYPH_COLOR = palettes.dark.foreground;

/** Marks the tile of a video or live photo. The tile's label already names the kind. */
export function MediaBadge({ item }: { item: MediaItem }) {
    const { t } = useTranslation();
    const isVideo = item.kind === 'video';
    const duration = item.durationSec === null ? null : formatDuration(item.durationSec);
    const text = isVideo ? duration : t('memories.liveBadge');
    return (
        <View
            aria-hidden
            className={`absolute min-h-6 flex-row items-center gap-1 rounded-full bg-black/60 px-2 ${isVideo ? 'right-2 bottom-2' : 'top-2 left-2'}`}
        >
            {isVideo ? (
                <Play size={11} color={GLYPH_COLOR} fill={GLYPH_COLOR} />
            ) : (
                <CircleDotDashed size={14} color={GLYPH_COLOR} />
            )}
            {text !== null && (
                <Text
                    variant="caption"
                    weight="semibold"
                    maxFontSizeMultiplier={1}
                    className="text-[12px] text-white leading-[16px]"
                >
                    {text}
                </Text>
            )}
        </View>
    );
}
