import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import type { MediaItem } from '@/features/memories';
import { formatFullDate, formatTime } from '@/lib/dates/format-date';
import type { ViewerPage } from '../viewer-pages';

const MAX_SEGMENT_COUNT = 12;

function Segment({ fill }: { fill: number }) {
    return (
        <View className="h-[3px] flex-1 overflow-hidden rounded-full">
            <View className="absolute inset-0 bg-foreground opacity-30" />
            <View className="h-full bg-foreground" style={{ width: `${fill * 100}%` }} />
        </View>
    );
}

/** One segment for each item of the year, or a single bar when they would be too short. */
function YearProgress({ page: { section, itemIndex } }: { page: ViewerPage }) {
    const { items } = section;
    return (
        <View aria-hidden className="flex-row gap-1">
            {items.length > MAX_SEGMENT_COUNT ? (
                <Segment fill={(itemIndex + 1) / items.length} />
            ) : (
                items.map(({ assetId }, index) => (
                    <Segment key={assetId} fill={index <= itemIndex ? 1 : 0} />
                ))
            )}
        </View>
    );
}

function CaptureTime({ item: { captureDate, captureTime } }: { item: MediaItem }) {
    const { t } = useTranslation();
    const date = formatFullDate(captureDate);
    const time = captureTime && formatTime(new Date(`${captureDate}T${captureTime}`));
    return (
        <Text variant="caption" className="text-center opacity-80">
            {time ? t('viewer.dateAndTime', { date, time }) : date}
        </Text>
    );
}

interface ViewerHeaderProps {
    page: ViewerPage;
    onClose(): void;
    onOpenMenu(): void;
}

export function ViewerHeader({ page, onClose, onOpenMenu }: ViewerHeaderProps) {
    const { t } = useTranslation();
    return (
        <>
            <YearProgress page={page} />
            <View className="flex-row items-start gap-2">
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                <View className="min-h-11 flex-1 justify-center">
                    <Text role="heading" weight="semibold" className="text-center">
                        {t('common.yearsAgo', { count: page.section.yearsAgo })}
                    </Text>
                    <CaptureTime item={page.item} />
                </View>
                <IconButton icon={Ellipsis} label={t('viewer.moreOptions')} onPress={onOpenMenu} />
            </View>
        </>
    );
}
