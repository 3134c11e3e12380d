import { useState } from 'react';
import { View } from 'react-native';
import { HideNotice, type UndoableHide } from '@/features/hidden';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import type { RootRoutes } from '@/lib/navigation/routes';
import { useImageLoading } from '../hooks/use-image-loading';
import { useNeedsConnection } from '../hooks/use-needs-connection';
import { usePlayback } from '../hooks/use-playback';
import { useShare } from '../hooks/use-share';
import { useViewedMark } from '../hooks/use-viewed-mark';
import type { ViewerTransition } from '../hooks/use-viewer-transition';
import { useZoom } from '../hooks/use-zoom';
import { getContainedSize } from '../stage-geometry';
import type { ViewerPage } from '../viewer-pages';
import { ChromeBar } from './chrome-bar';
import { ImageLayer } from './image-layer';
import { MediaNotice } from './media-notice';
import { MediaPage } from './media-page';
import { StageInput } from './stage-input';
import { StageTransition } from './stage-transition';
import { ViewerFooter } from './viewer-footer';
import { ViewerHeader } from './viewer-header';
import { ViewerMenu } from './viewer-menu';
import { WindowedPager } from './windowed-pager';

interface ViewerContentProps {
    params: RootRoutes['Viewer'];
    pages: ViewerPage[];
    /** The current page and its index in `pages`. */
    page: ViewerPage;
    index: number;
    transition: ViewerTransition;
    hiding: UndoableHide;
    onSelect(page: ViewerPage): void;
}

export function ViewerContent({
    params,
    pages,
    page,
    index,
    transition,
    hiding,
    onSelect,
}: ViewerContentProps) {
    const { item } = page;
    const [isChromeVisible, setIsChromeVisible] = useState(true);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isMotionReduced = useReduceMotion();
    const needsConnection = useNeedsConnection(item.assetId);
    const imageLoading = useImageLoading(item.assetId, needsConnection);
    const playback = usePlayback(item);
    const share = useShare(item.assetId);
    const zoom = useZoom();
    useViewedMark(params.date, item.assetId);

    const frame = getContainedSize(item.aspectRatio, transition.stage);
    const matchesTile = item.assetId === params.assetId && !zoom.isZoomed;
    const tile = matchesTile && !isMotionReduced ? params.tileRect : undefined;

    return (
        <>
            <ChromeBar edge="top" isVisible={isChromeVisible} transition={transition}>
                <ViewerHeader
                    page={page}
                    onClose={transition.close}
                    onOpenMenu={() => setIsMenuOpen(true)}
                />
            </ChromeBar>
            <StageInput
                page={page}
                previousPage={pages[index - 1]}
                nextPage={pages[index + 1]}
                transition={transition}
                zoom={zoom}
                isChromeVisible={isChromeVisible}
                onSelect={onSelect}
                onToggleChrome={() => setIsChromeVisible((isVisible) => !isVisible)}
                onPlayLivePhoto={playback.play}
            >
                <StageTransition transition={transition} frame={frame} tile={tile}>
                    <WindowedPager
                        pages={pages}
                        index={index}
                        isScrollEnabled={!zoom.isZoomed}
                        onSelect={onSelect}
                        renderPage={({ item: pageItem }, isCurrent) => (
                            <MediaPage
                                item={pageItem}
                                frame={getContainedSize(pageItem.aspectRatio, transition.stage)}
                                isCurrent={isCurrent}
                                zoom={zoom}
                                imageLoading={imageLoading}
                                videoProps={playback.videoProps}
                            />
                        )}
                        underlay={
                            <View style={frame}>
                                <ImageLayer uri={item.uri} frame={frame} />
                            </View>
                        }
                    />
                </StageTransition>
            </StageInput>
            <ChromeBar edge="bottom" isVisible={isChromeVisible} transition={transition}>
                <HideNotice hiding={hiding} />
                <MediaNotice
                    kind={item.kind}
                    needsConnection={needsConnection}
                    imageLoading={imageLoading}
                    playback={playback}
                    share={share}
                />
                <ViewerFooter page={page} playback={playback} share={share} />
            </ChromeBar>
            <ViewerMenu
                page={page}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                onHide={(entry) => {
                    // Undo returns to the selected page.
                    onSelect(page);
                    hiding.hide(entry);
                }}
            />
        </>
    );
}
