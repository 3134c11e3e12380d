import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import type { VideoProps } from '@/lib/services/media-services';
import { type SourceLoader, VideoSurface } from './video-surface';

const loadVideo: SourceLoader = async (player, assetId, signal) => {
    try {
        await player.replaceAsync(assetId);
    } catch {
        // iOS rejects the ph:// URI of a slow-motion video, whose original file does play.
        if (signal.aborted) return;
        const originalUri = await new Asset(assetId).getUri();
        if (!signal.aborted) await player.replaceAsync(originalUri);
    }
};

const loadPairedVideo: SourceLoader = async (player, assetId, signal) => {
    const uri = await new Asset(assetId).getLivePhotoVideoUri();
    if (uri === null) throw new Error(`Live photo has no paired video: assetId ${assetId}`);

    // Each getLivePhotoVideoUri call writes a new temporary file.
    const deleteFile = () => new File(uri).delete();
    if (signal.aborted) return deleteFile();
    signal.addEventListener('abort', deleteFile);
    await player.replaceAsync(uri);
};

export function LibraryVideo(props: VideoProps) {
    return <VideoSurface {...props} loadSource={props.isLivePhoto ? loadPairedVideo : loadVideo} />;
}
