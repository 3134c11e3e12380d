import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { useTheme } from '@/theme/theme-scope';
import type { Playback } from '../hooks/use-playback';
import { VideoScrubber } from './video-scrubber';

export function VideoControls({ playback }: { playback: Playback }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { status, isPlaying, isMuted } = playback;
    return (
        <View className="flex-row items-center rounded-full bg-control p-0.5">
            {status === 'loading' ? (
                <View className="h-11 w-11 items-center justify-center">
                    <ActivityIndicator
                        aria-label={t('viewer.video.loading')}
                        color={colors.foreground}
                    />
                </View>
            ) : (
                <IconButton
                    icon={isPlaying ? Pause : Play}
                    label={t(isPlaying ? 'viewer.video.pause' : 'viewer.video.play')}
                    onPress={playback.togglePlaying}
                />
            )}
            <VideoScrubber playback={playback} />
            <IconButton
                icon={isMuted ? VolumeX : Volume2}
                label={t(isMuted ? 'viewer.video.unmute' : 'viewer.video.mute')}
                onPress={playback.toggleMuted}
            />
        </View>
    );
}
