import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, PixelRatio, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { Icon } from '@/components/icon';
import type { MediaItem } from '@/features/memories';
import type { VideoProps } from '@/lib/services/media-services';
import { useServices } from '@/lib/services/services-context';
import { useTheme } from '@/theme/theme-scope';
import type { ImageLoading } from '../hooks/use-image-loading';
import type { Zoom } from '../hooks/use-zoom';
import { getZoomedResolution, MAX_ZOOM_SCALE, type Size } from '../stage-geometry';
import { ImageLayer } from './image-layer';

// A thumbnail loads first, and iOS keeps one on the device for a cloud-only asset.
const THUMBNAIL_RESOLUTION = 0.25;

interface MediaPageProps {
    item: MediaItem;
    frame: Size;
    isCurrent: boolean;
    /** These three describe the current page. */
    zoom: Zoom;
    imageLoading: ImageLoading;
    videoProps: VideoProps | null;
}

export function MediaPage({
    item: { assetId, uri },
    frame,
    isCurrent,
    zoom: { ref: currentZoomRef, isZoomed, setIsZoomed },
    imageLoading,
    videoProps,
}: MediaPageProps) {
    const { Video } = useServices();
    const { colors } = useTheme();
    const zoomRef = useRef<ResumableZoomRefType>(null);
    const status = isCurrent ? imageLoading.status : 'loading';

    useEffect(() => {
        if (!isCurrent) return;
        currentZoomRef.current = zoomRef.current;
        return () => {
            zoomRef.current?.reset(false);
            setIsZoomed(false);
        };
    }, [isCurrent, currentZoomRef, setIsZoomed]);

    return (
        <ResumableZoom
            ref={zoomRef}
            maxScale={MAX_ZOOM_SCALE}
            extendGestures
            tapsEnabled={false}
            pinchEnabled={isCurrent}
            // At rest, a drag belongs to the pager or closes the Viewer.
            panEnabled={isCurrent && isZoomed}
            onPinchStart={() => setIsZoomed(true)}
            onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
        >
            <View testID="media-page" style={[frame, { pointerEvents: 'none' }]}>
                {(status === 'slow' || status === 'failed') && (
                    <View className="flex-1 items-center justify-center bg-card">
                        {status === 'failed' && <Icon icon={ImageOff} size={40} color="muted" />}
                        {status === 'slow' && (
                            <ActivityIndicator aria-hidden color={colors.muted} />
                        )}
                    </View>
                )}
                <ImageLayer uri={uri} frame={frame} resolution={THUMBNAIL_RESOLUTION} />
                <ImageLayer
                    key={imageLoading.reloadKey}
                    uri={uri}
                    frame={frame}
                    onLoad={() => imageLoading.setResult(assetId, 'loaded')}
                    onError={() => imageLoading.setResult(assetId, 'failed')}
                />
                {isCurrent && isZoomed && (
                    <ImageLayer
                        uri={uri}
                        frame={frame}
                        resolution={getZoomedResolution(frame, PixelRatio.get())}
                    />
                )}
                {isCurrent && videoProps && <Video {...videoProps} />}
            </View>
        </ResumableZoom>
    );
}
