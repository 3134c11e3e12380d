import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { VideoProps } from '@/lib/services/media-services';

const PROGRESS_INTERVAL_SEC = 0.1;

/** Loads an asset into `player`. `signal` aborts on unmount, which also releases `player`. */
export type SourceLoader = (
    player: VideoPlayer,
    assetId: string,
    signal: AbortSignal
) => Promise<void>;

export function VideoSurface({
    ref,
    assetId,
    isLivePhoto,
    isMuted,
    loadSource,
    onReady,
    onPlayingChange,
    onProgress,
    onEnd,
    onError,
}: VideoProps & { loadSource: SourceLoader }) {
    // The iOS constructor discards load errors, so the source is loaded separately.
    const player = useVideoPlayer(null, (newPlayer) => {
        newPlayer.audioMixingMode = isLivePhoto ? 'mixWithOthers' : 'auto';
        newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
    });

    const [hasSource, setHasSource] = useState(false);
    const hasStartedRef = useRef(false);

    useEffect(() => {
        player.muted = isMuted;
    }, [player, isMuted]);

    const startLoading = useEffectEvent(async (signal: AbortSignal) => {
        try {
            await loadSource(player, assetId, signal);
            setHasSource(true);
        } catch {
            if (!signal.aborted) onError();
        }
    });
    useEffect(() => {
        const controller = new AbortController();
        startLoading(controller.signal);
        return () => controller.abort();
    }, []);

    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError();
        if (status !== 'readyToPlay') return;
        onReady(player.duration);
        // The status returns to readyToPlay after each seek.
        if (!hasStartedRef.current) player.play();
        hasStartedRef.current = true;
    });
    useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
    useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
    useEventListener(player, 'playToEnd', () => {
        // Android also reports the end of the empty playlist that a new player starts with.
        if (hasStartedRef.current) onEnd();
    });

    useImperativeHandle(ref, () => ({
        play: () => player.play(),
        pause: () => player.pause(),
        seek(positionSec) {
            player.currentTime = positionSec;
        },
    }));

    if (!hasSource) return null;
    return (
        <VideoView
            player={player}
            nativeControls={false}
            contentFit={isLivePhoto ? 'cover' : 'contain'}
            // Android's default SurfaceView ignores transforms, clipping and opacity.
            surfaceType="textureView"
            allowsVideoFrameAnalysis={false}
            playsInline
            style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
    );
}
