import type { TFunction } from 'i18next';
import type { MediaItem, YearSection } from './media-item';

/** "Photo, 3 years ago, 2 of 5" */
export function getItemLabel(t: TFunction, item: MediaItem, section: YearSection): string {
    return t('memories.itemLabel', {
        kind: t(`memories.kind.${item.kind}`),
        age: t('common.yearsAgo', { count: section.yearsAgo }),
        position: section.items.indexOf(item) + 1,
        total: section.items.length,
    });
}
