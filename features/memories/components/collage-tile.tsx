import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo';
import { Text } from '@/components/text';
import type { WindowRect } from '@/lib/navigation/routes';
import { getItemLabel } from '../item-label';
import type { MediaItem, YearSection } from '../media-item';
import { MAX_PHOTO_TILES, type TileFrame } from '../rules/collage';
import { MediaBadge } from './media-badge';

export type OpenItem = (assetId: string, tileRect?: WindowRect) => void;

interface CollageTileProps {
    item: MediaItem;
    section: YearSection;
    frame: TileFrame;
    /** The "+k" tile, which stands for all items that have no tile of their own. */
    isOverflow: boolean;
    onOpen: OpenItem;
}

export function CollageTile({ item, section, frame, isOverflow, onOpen }: CollageTileProps) {
    const { t } = useTranslation();
    const tileRef = useRef<View>(null);
    const count = section.items.length - MAX_PHOTO_TILES;
    const label = isOverflow
        ? t('memories.overflowLabel', {
              count,
              age: t('common.yearsAgo', { count: section.yearsAgo }),
          })
        : getItemLabel(t, item, section);

    function openItem() {
        const rect = tileRef.current?.getBoundingClientRect();
        onOpen(
            item.assetId,
            rect && { x: rect.x, y: rect.y, width: rect.width, height: rect.height }
        );
    }

    return (
        <Pressable
            ref={tileRef}
            role="button"
            aria-label={label}
            onPress={openItem}
            className="absolute active:opacity-80"
            style={{ left: frame.x, top: frame.y, width: frame.width, height: frame.height }}
        >
            <Photo uri={item.uri} style={StyleSheet.absoluteFill} />
            {isOverflow && (
                <View className="absolute inset-0 items-center justify-center bg-black/60">
                    <Text
                        variant="section"
                        maxFontSizeMultiplier={1}
                        className="text-[22px] text-white leading-[28px]"
                    >
                        {t('memories.overflowCount', { count })}
                    </Text>
                </View>
            )}
            {!isOverflow && item.kind !== 'photo' && <MediaBadge item={item} />}
        </Pressable>
    );
}
