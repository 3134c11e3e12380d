import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/lib/services/services-context';
import { useHasElapsed } from '../hooks/use-has-elapsed';
import { getWindowStart, WINDOW_SIZE } from '../page-window';
import type { ViewerPage } from '../viewer-pages';

const PAGER_MOUNT_MS = 300;

interface WindowedPagerProps {
    pages: ViewerPage[];
    index: number;
    isScrollEnabled: boolean;
    onSelect(page: ViewerPage): void;
    /** Called for the current page and its two neighbors only. */
    renderPage(page: ViewerPage, isCurrent: boolean): ReactNode;
    /** A still of the current page, visible while a newly mounted pager has not drawn yet. */
    underlay: ReactNode;
}

/** A pager whose cost does not depend on the number of pages. */
export function WindowedPager({
    pages,
    index,
    isScrollEnabled,
    onSelect,
    renderPage,
    underlay,
}: WindowedPagerProps) {
    const { Pager } = useServices();
    // The key of the pager that is scrolling. A remounted pager is at rest.
    const [scrollingKey, setScrollingKey] = useState<string | null>(null);
    const [previousStart, setPreviousStart] = useState(0);
    const getWindowPages = (start: number) => pages.slice(start, start + WINDOW_SIZE);
    const getPagerKey = (start: number) =>
        getWindowPages(start)
            .map(({ item }) => item.assetId)
            .join();

    const isScrolling = scrollingKey === getPagerKey(previousStart);
    const start = getWindowStart(previousStart, { index, pageCount: pages.length, isScrolling });
    if (start !== previousStart) setPreviousStart(start);
    const pagerKey = getPagerKey(start);
    const hasPagerDrawn = useHasElapsed(pagerKey, PAGER_MOUNT_MS) || isScrolling;

    return (
        <>
            <View
                className="flex-1 items-center justify-center"
                style={{ opacity: hasPagerDrawn ? 0 : 1 }}
            >
                {underlay}
            </View>
            <Pager
                key={pagerKey}
                index={index - start}
                isScrollEnabled={isScrollEnabled}
                onIndexChange={(windowIndex) => {
                    const page = pages[start + windowIndex];
                    if (page) onSelect(page);
                }}
                onScrollingChange={(isNow) => setScrollingKey(isNow ? pagerKey : null)}
            >
                {getWindowPages(start).map((page, windowIndex) => {
                    const distance = Math.abs(start + windowIndex - index);
                    return (
                        <View key={page.item.assetId} style={{ flex: 1, overflow: 'hidden' }}>
                            {distance <= 1 && renderPage(page, distance === 0)}
                        </View>
                    );
                })}
            </Pager>
        </>
    );
}
