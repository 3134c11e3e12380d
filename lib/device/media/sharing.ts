import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, MediaType } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ShareCopy, Sharing } from '@/lib/services/media-services';

const COPIES_DIRECTORY_NAME = 'share-copies';

async function copyAndroidAsset(asset: Asset, directory: Directory): Promise<ShareCopy> {
    const source = new File(asset.id);
    const copy = new File(directory, await asset.getFilename());
    await source.copy(copy);
    return { assetId: asset.id, uri: copy.uri, mimeType: source.type };
}

async function copyIosPhoto(asset: Asset, directory: Directory): Promise<ShareCopy> {
    // The file of an edited HEIC can be a JPEG, so the extension comes from the file.
    const source = new File(await asset.getUri());
    const { name } = Paths.parse(await asset.getFilename());
    const copy = new File(directory, `${name}${source.extension}`);
    await source.copy(copy);
    return { assetId: asset.id, uri: copy.uri };
}

// getUri() returns a video's unedited original, including footage that the user trimmed.
async function copyIosVideo(asset: Asset, directory: Directory): Promise<ShareCopy> {
    const { uri } = new File(directory, await asset.getFilename());
    await copyAsync({ from: asset.id, to: uri });
    return { assetId: asset.id, uri };
}

/** Neither platform's share sheet can read a library URI, so it gets a copy in the cache. */
export const sharing: Sharing = {
    async createCopy(assetId) {
        const asset = new Asset(assetId);
        // One directory per copy keeps the file name, which the receiving app shows.
        const directory = new Directory(Paths.cache, COPIES_DIRECTORY_NAME, randomUUID());
        directory.create({ intermediates: true });
        if (Platform.OS === 'android') return copyAndroidAsset(asset, directory);
        const isVideo = (await asset.getMediaType()) === MediaType.VIDEO;
        return isVideo ? copyIosVideo(asset, directory) : copyIosPhoto(asset, directory);
    },
    presentSheet: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    async deleteCopies() {
        const directory = new Directory(Paths.cache, COPIES_DIRECTORY_NAME);
        if (directory.exists) directory.delete();
    },
};
