import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/lib/services/media-services';

export function NativePager({
    index,
    isScrollEnabled,
    onIndexChange,
    onScrollingChange,
    children,
}: PagerProps) {
    const pagerRef = useRef<PagerView>(null);
    const [initialIndex] = useState(index);
    const nativeIndexRef = useRef(index);

    // A layout effect runs before the next native event, so it never reverts a newer swipe.
    useLayoutEffect(() => {
        if (index === nativeIndexRef.current) return;
        nativeIndexRef.current = index;
        pagerRef.current?.setPageWithoutAnimation(index);
    }, [index]);

    return (
        <PagerView
            ref={pagerRef}
            initialPage={initialIndex}
            scrollEnabled={isScrollEnabled}
            offscreenPageLimit={1}
            overdrag
            onPageSelected={({ nativeEvent: { position } }) => {
                // Both platforms also report programmatic moves, and Android the initial page.
                if (position === nativeIndexRef.current) return;
                nativeIndexRef.current = position;
                onIndexChange(position);
            }}
            onPageScrollStateChanged={({ nativeEvent }) =>
                onScrollingChange(nativeEvent.pageScrollState !== 'idle')
            }
            style={StyleSheet.absoluteFill}
        >
            {children}
        </PagerView>
    );
}
