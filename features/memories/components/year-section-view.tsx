import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import type { YearSection } from '../media-item';
import { arrangeCollage, MAX_PHOTO_TILES } from '../rules/collage';
import { selectTileItems } from '../rules/tile-selection';
import { CollageTile, type OpenItem } from './collage-tile';

interface YearSectionViewProps {
    section: YearSection;
    width: number;
    onOpen: OpenItem;
}

export const YearSectionView = memo(({ section, width, onOpen }: YearSectionViewProps) => {
    const { t } = useTranslation();
    const tileItems = useMemo(() => selectTileItems(section.items), [section.items]);
    const collage = useMemo(
        () =>
            arrangeCollage(
                tileItems.map(({ aspectRatio }) => aspectRatio),
                width
            ),
        [tileItems, width]
    );

    return (
        <View className="pt-4">
            <View className="flex-row flex-wrap items-baseline gap-x-2 px-1.5 pb-2">
                <Text role="heading" variant="section">
                    {t('common.yearsAgo', { count: section.yearsAgo })}
                </Text>
                <Text color="muted" className="grow">
                    {section.year}
                </Text>
                <Text variant="caption" color="muted">
                    {t('common.memoryCount', { count: section.items.length })}
                </Text>
            </View>
            <View
                testID={`collage-${collage.layout}`}
                className="overflow-hidden rounded-collage"
                style={{ height: collage.height }}
            >
                {collage.frames.map((frame, index) => {
                    const item = tileItems[index];
                    return (
                        item && (
                            <CollageTile
                                key={item.assetId}
                                item={item}
                                section={section}
                                frame={frame}
                                isOverflow={index === MAX_PHOTO_TILES}
                                onOpen={onOpen}
                            />
                        )
                    );
                })}
            </View>
        </View>
    );
});
