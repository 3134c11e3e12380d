import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { MediaItem } from '@/features/memories';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import type { VideoHandle, VideoProps } from '@/lib/services/media-services';
import { useServices } from '@/lib/services/services-context';
import { useHasElapsed } from './use-has-elapsed';

const LOAD_TIMEOUT_MS = 60_000;

interface PlaybackState {
    assetId: string;
    /** A player exists only while `loading` or `ready`. */
    status: 'stopped' | 'loading' | 'ready' | 'failed';
    isPlaying: boolean;
    durationSec: number;
}

export type Playback = ReturnType<typeof usePlayback>;

function createInitialState(item: MediaItem, isMotionReduced: boolean): PlaybackState {
    return {
        assetId: item.assetId,
        status: item.kind === 'video' && !isMotionReduced ? 'loading' : 'stopped',
        isPlaying: false,
        durationSec: item.durationSec ?? 0,
    };
}

/** Plays the current item. A video starts by itself, muted, unless reduce motion is on. */
export function usePlayback(item: MediaItem) {
    const { assetId } = item;
    const isLivePhoto = item.kind === 'live';
    const { playHaptic } = useServices();
    const isMotionReduced = useReduceMotion();
    const videoRef = useRef<VideoHandle>(null);
    const positionSec = useSharedValue(0);
    const [isMuted, setIsMuted] = useState(true);
    const [state, setState] = useState(() => createInitialState(item, isMotionReduced));
    const { status, isPlaying, durationSec } = state;
    const hasPlayer = status === 'loading' || status === 'ready';
    const hasTimedOut = useHasElapsed(status === 'loading' ? assetId : null, LOAD_TIMEOUT_MS);

    function updateState(changes: Partial<PlaybackState>) {
        setState((previous) => ({ ...previous, ...changes }));
    }

    if (state.assetId !== assetId) setState(createInitialState(item, isMotionReduced));
    else if (hasTimedOut) updateState({ status: 'failed' });

    useEffect(() => {
        if (status !== 'ready') positionSec.set(0);
    }, [status, positionSec]);

    function play() {
        if (hasPlayer) return videoRef.current?.play();
        if (isLivePhoto) playHaptic('impact');
        updateState({ status: 'loading' });
    }

    function pause() {
        if (isLivePhoto) updateState({ status: 'stopped', isPlaying: false });
        else videoRef.current?.pause();
    }

    function seek(newPositionSec: number) {
        const clampedPositionSec = Math.min(Math.max(newPositionSec, 0), durationSec);
        positionSec.set(clampedPositionSec);
        videoRef.current?.seek(clampedPositionSec);
    }

    const videoProps: VideoProps = {
        ref: videoRef,
        assetId,
        isLivePhoto,
        isMuted: isMuted && !isLivePhoto,
        onReady: (newDurationSec) => updateState({ status: 'ready', durationSec: newDurationSec }),
        onPlayingChange: (isNowPlaying) => updateState({ isPlaying: isNowPlaying }),
        onProgress: (newPositionSec) => positionSec.set(newPositionSec),
        onEnd() {
            pause();
            seek(0);
        },
        onError: () => updateState({ status: 'failed', isPlaying: false }),
    };

    return {
        status,
        isPlaying,
        isMuted,
        durationSec,
        positionSec,
        videoProps: hasPlayer ? videoProps : null,
        play,
        togglePlaying: isPlaying ? pause : play,
        seek,
        toggleMuted: () => setIsMuted(!isMuted),
    };
}
