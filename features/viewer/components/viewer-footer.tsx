import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import type { Playback } from '../hooks/use-playback';
import type { Share } from '../hooks/use-share';
import type { ViewerPage } from '../viewer-pages';
import { VideoControls } from './video-controls';

interface ViewerFooterProps {
    page: ViewerPage;
    playback: Playback;
    share: Share;
}

export function ViewerFooter({ page, playback, share }: ViewerFooterProps) {
    const { t } = useTranslation();
    const { item, section, itemIndex } = page;
    return (
        <>
            {item.kind === 'video' && playback.status !== 'failed' && (
                <VideoControls playback={playback} />
            )}
            <View className="flex-row flex-wrap items-center justify-end gap-2">
                <Text variant="secondary" className="grow pl-1 opacity-80">
                    {t('viewer.position', { position: itemIndex + 1, total: section.items.length })}
                </Text>
                <View className="flex-row gap-2">
                    {item.kind === 'live' && (
                        <Button
                            variant={playback.isPlaying ? 'primary' : 'secondary'}
                            icon={CircleDotDashed}
                            label={t('viewer.live')}
                            aria-label={t(
                                `viewer.actions.${playback.isPlaying ? 'stop' : 'play'}LivePhoto`
                            )}
                            isLoading={playback.status === 'loading'}
                            onPress={playback.togglePlaying}
                            className="min-h-12 rounded-full px-4"
                        />
                    )}
                    <Button
                        icon={ShareIcon}
                        label={t('viewer.share')}
                        isLoading={share.isBusy}
                        onPress={share.start}
                        className="min-h-12 rounded-full"
                    />
                </View>
            </View>
        </>
    );
}
