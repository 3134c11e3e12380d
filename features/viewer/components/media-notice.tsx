import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { MediaItem } from '@/features/memories';
import type { ImageLoading } from '../hooks/use-image-loading';
import type { Playback } from '../hooks/use-playback';
import type { Share } from '../hooks/use-share';

interface MediaNoticeProps {
    kind: MediaItem['kind'];
    needsConnection: boolean;
    imageLoading: ImageLoading;
    playback: Playback;
    share: Share;
}

function findFailure({ kind, imageLoading, playback, share }: MediaNoticeProps) {
    if (share.hasFailed) return { operation: 'share', retry: share.start } as const;
    if (playback.status === 'failed') return { operation: 'play', retry: playback.play } as const;
    // A video's image is only its poster.
    if (imageLoading.status === 'failed' && kind !== 'video') {
        return { operation: 'load', retry: imageLoading.retry } as const;
    }
    return null;
}

/** Explains what failed for the current item, if anything did. */
export function MediaNotice(props: MediaNoticeProps) {
    const { t } = useTranslation();
    const failure = findFailure(props);
    if (!failure) return null;

    const { operation, retry } = failure;
    return props.needsConnection ? (
        <Notice isError icon={CloudOff} message={t(`viewer.inCloud.${operation}`)} />
    ) : (
        <Notice
            isError
            icon={CircleAlert}
            message={t(`viewer.failed.${operation}`)}
            action={{ label: t('common.retry'), onPress: retry }}
        />
    );
}
