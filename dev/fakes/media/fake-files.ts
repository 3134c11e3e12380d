import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { FakeAsset } from '@/dev/fakes/library/fake-asset';
import { getFakeAsset } from '@/dev/fakes/library/fake-photo-library';

/** Throws when the asset is missing, or in the cloud while the device is offline. */
export function getReadableAsset(device: FakeDevice, assetId: string): FakeAsset {
    const asset = getFakeAsset(device, assetId);
    if (asset.isInCloud && !device.getState().isOnline) {
        throw new Error(`Cloud download failed: assetId ${assetId}, isOnline is false`);
    }
    return asset;
}

export async function loadVideoUri(device: FakeDevice, assetId: string): Promise<string> {
    const { videoUri } = getReadableAsset(device, assetId);
    if (videoUri === null) throw new Error(`Video load failed: assetId ${assetId} has no videoUri`);
    return videoUri;
}
