import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { VideoProps } from '@/lib/services/media-services';
import { loadVideoUri } from './fake-files';

const DURATION_SEC = 12;
const PROGRESS_INTERVAL_SEC = 0.25;

/** Draws nothing and reports the playback of a 12-second video on timers. */
export function FakeVideo({ device, ref, ...props }: VideoProps & { device: FakeDevice }) {
    const [isPlaying, setIsPlaying] = useState(false);
    const positionRef = useRef(0);

    function changePlaying(isNowPlaying: boolean) {
        setIsPlaying(isNowPlaying);
        props.onPlayingChange(isNowPlaying);
    }

    const startPlayback = useEffectEvent(() => {
        loadVideoUri(device, props.assetId).then(() => {
            props.onReady(DURATION_SEC);
            changePlaying(true);
        }, props.onError);
    });
    useEffect(() => startPlayback(), []);

    const advancePosition = useEffectEvent(() => {
        positionRef.current += PROGRESS_INTERVAL_SEC;
        props.onProgress(positionRef.current);
        if (positionRef.current >= DURATION_SEC) props.onEnd();
    });
    useEffect(() => {
        if (!isPlaying) return;
        const timer = setInterval(() => advancePosition(), PROGRESS_INTERVAL_SEC * 1000);
        return () => clearInterval(timer);
    }, [isPlaying]);

    useImperativeHandle(ref, () => ({
        play: () => changePlaying(true),
        pause: () => changePlaying(false),
        seek(positionSec) {
            positionRef.current = positionSec;
        },
    }));

    return <View testID={props.isMuted ? 'muted-video' : 'audible-video'} />;
}
