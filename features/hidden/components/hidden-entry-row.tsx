import { useQuery } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { parseLocalDate } from '@/lib/dates/local-date';
import { useServices } from '@/lib/services/services-context';
import { formatEntryDates } from '../format-entry-dates';
import type { HiddenEntry } from '../hidden-entry';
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
        <View className="mb-2 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card bg-card p-3">
            <View className="grow basis-40 flex-row items-center gap-3">
                {thumbnail}
                <View className="flex-1">
                    <Text variant="secondary" weight="semibold">
                        {dates}
                    </Text>
                    <Text variant="caption" color="muted">
                        {detail}
                    </Text>
                </View>
            </View>
            <Button
                variant="secondary"
                size="small"
                label={t('hidden.list.restore')}
                aria-label={t('hidden.list.restoreLabel', { detail, dates })}
                onPress={onRestore}
                className="px-3.5"
            />
        </View>
    );
}

function ItemRow({ assetId, ...props }: HiddenEntryRowProps & { assetId: string }) {
    const { t } = useTranslation();
    const { photoLibrary } = useServices();
    const { data: asset, isPending } = useQuery({
        queryKey: ['hidden', 'asset', assetId],
        queryFn: () => photoLibrary.getAsset(assetId),
    });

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
