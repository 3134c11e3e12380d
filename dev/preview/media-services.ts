import { Asset } from 'expo-asset';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import { presentBrowserShareSheet } from '@/dev/fakes/media/browser-share-sheet';
import { loadVideoUri } from '@/dev/fakes/media/fake-files';
import { createFakeSharing } from '@/dev/fakes/media/fake-sharing';
import { type SourceLoader, VideoSurface } from '@/lib/device/media/video-surface';
import type { MediaServices } from '@/lib/services/media-services';

async function presentPhoneShareSheet(imageUri: string): Promise<void> {
    const { localUri } = await Asset.fromURI(imageUri).downloadAsync();
    await shareAsync(localUri ?? imageUri);
}

/** Plays the sample videos in the real player, and shows a share sheet for the sample stills. */
export function createPreviewMediaServices(device: FakeDevice): Partial<MediaServices> {
    const fakeSharing = createFakeSharing(device);
    const presentSheet = Platform.OS === 'web' ? presentBrowserShareSheet : presentPhoneShareSheet;
    const loadSource: SourceLoader = async (player, assetId) =>
        player.replaceAsync(await loadVideoUri(device, assetId));
    return {
        Video: (props) => createElement(VideoSurface, { ...props, loadSource }),
        sharing: {
            ...fakeSharing,
            async presentSheet(copy) {
                await fakeSharing.presentSheet(copy);
                await presentSheet(copy.uri);
            },
        },
    };
}
