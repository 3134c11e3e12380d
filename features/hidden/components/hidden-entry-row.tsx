import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { parseLocalDate } from '@/lib/dates/local-date';
import { formatEntryDates } from '../format-entry-dates';
import type { HiddenEntry } from '../hidden-entry';
import { useHiddenAsset } from '../hooks/use-hidden-asset';
import { BlurredThumbnail } from './blurred-thumbnail';

interface HiddenEntryRowProps {
    entry: HiddenEntry;
    /** True for an item that would stay hidden after its restore. */
    isInsideRange: boolean;
    onRestore(): void;
}

function IconThumbnail({ icon }: { icon?: LucideIcon }) {
    return (
        <View className="h-14 w-14 items-center justify-center rounded-thumbnail bg-control">
            {icon && <Icon icon={icon} size={22} color="muted" />}
        </View>
    );
}

function RowLayout({
    entry,
    thumbnail,
    detail,
    onRestore,
}: HiddenEntryRowProps & { thumbnail: ReactNode; detail: string }) {
    const { t } = useTranslation();
    const dates = formatEntryDates(t, entry);
    return (
        <View className="mb-2 flex-row items-center gap-3 rounded-card bg-card p-3 pr-4">
            {thumbnail}
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                <View className="max-w-full">
                    <Text variant="secondary" weight="semibold">
                        {dates}
                    </Text>
                    <Text variant="caption" color="muted">
                        {detail}
                    </Text>
                </View>
                <Pressable
                    role="button"
                    aria-label={t('hidden.list.restoreLabel', { detail, dates })}
                    onPress={onRestore}
                    className="min-h-11 justify-center active:opacity-60"
                >
                    <Text variant="secondary" weight="semibold" color="accent">
                        {t('hidden.list.restore')}
                    </Text>
                </Pressable>
            </View>
        </View>
    );
}

function ItemRow({ assetId, ...props }: HiddenEntryRowProps & { assetId: string }) {
    const { t } = useTranslation();
    const { data: asset, isPending } = useHiddenAsset(assetId);

    function getDetail() {
        if (asset === null) return t('hidden.list.missing');
        if (props.isInsideRange) return t('hidden.list.insideRange');
        return t(`hidden.list.${asset?.mediaType ?? 'item'}`);
    }

    // The key keeps a recycled row from revealing its next asset.
    const thumbnail = asset ? (
        <BlurredThumbnail key={assetId} uri={asset.uri} />
    ) : (
        <IconThumbnail icon={isPending ? undefined : ImageOff} />
    );
    return <RowLayout {...props} thumbnail={thumbnail} detail={getDetail()} />;
}

export function HiddenEntryRow(props: HiddenEntryRowProps) {
    const { t } = useTranslation();
    const { assetId, startDate, endDate } = props.entry;
    if (assetId !== null) return <ItemRow {...props} assetId={assetId} />;

    const count = differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate)) + 1;
    return (
        <RowLayout
            {...props}
            thumbnail={<IconThumbnail icon={CalendarOff} />}
            detail={t('hidden.list.dayCount', { count })}
        />
    );
}
