import type { MediaItem, YearSection } from '@/features/memories';

export interface ViewerPage {
    item: MediaItem;
    section: YearSection;
    /** The index of `item` in `section`. */
    itemIndex: number;
}

export function listPages(sections: YearSection[]): ViewerPage[] {
    return sections.flatMap((section) =>
        section.items.map((item, itemIndex) => ({ item, section, itemIndex }))
    );
}

/**
 * Finds `selectedPage`, which can come from an earlier list. If its item is gone, returns the index
 * of the page that follows it, or else of the last page; -1 when `pages` is empty.
 */
export function findPageIndex(pages: ViewerPage[], selectedPage: ViewerPage): number {
    const index = pages.findIndex(({ item }) => item.assetId === selectedPage.item.assetId);
    if (index !== -1) return index;

    const { year } = selectedPage.section;
    const successorIndex = pages.findIndex(
        ({ section, itemIndex }) =>
            section.year < year || (section.year === year && itemIndex >= selectedPage.itemIndex)
    );
    return successorIndex === -1 ? pages.length - 1 : successorIndex;
}
