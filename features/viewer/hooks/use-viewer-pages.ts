import { useMemo, useState } from 'react';
import { useDayMemories } from '@/features/memories';
import type { LocalDate } from '@/lib/dates/local-date';
import { findPageIndex, listPages, type ViewerPage } from '../viewer-pages';

/** The pages of `date` and the current one, which follows its item when the list changes. */
export function useViewerPages(date: LocalDate, initialAssetId: string) {
    const { data: sections, status, refetch } = useDayMemories(date);
    const pages = useMemo(() => listPages(sections ?? []), [sections]);
    const findInitialPage = () =>
        pages.find(({ item }) => item.assetId === initialAssetId) ?? pages[0];
    const [selectedPage, selectPage] = useState<ViewerPage | undefined>(findInitialPage);
    if (!selectedPage && pages.length > 0) selectPage(findInitialPage());

    const index = selectedPage ? findPageIndex(pages, selectedPage) : -1;
    return { pages, index, page: pages[index], selectPage, status, refetch };
}
