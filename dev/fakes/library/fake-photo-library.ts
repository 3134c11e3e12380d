import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { PhotoLibrary } from '@/lib/services/photo-library';
import type { FakeAsset } from './fake-asset';

function getVisibleAssets(device: FakeDevice): FakeAsset[] {
    const { assets, photoAccess, unselectedAssetIds, isLibraryFailing } = device.getState();
    if (isLibraryFailing) throw new Error('Library read failed: isLibraryFailing is true');
    if (photoAccess === 'full') return assets;
    if (photoAccess === 'limited')
        return assets.filter(({ id }) => !unselectedAssetIds.includes(id));
    return [];
}

/** Throws for a missing asset, like the native per-asset calls. */
export function getFakeAsset(device: FakeDevice, assetId: string): FakeAsset {
    const asset = getVisibleAssets(device).find(({ id }) => id === assetId);
    if (!asset) throw new Error(`Asset not found: assetId ${assetId}`);
    return asset;
}

export function createFakePhotoLibrary(device: FakeDevice): PhotoLibrary {
    return {
        getAccess: async () => device.getState().photoAccess,
        async requestAccess() {
            device.setState(({ photoAccessResponse }) => ({ photoAccess: photoAccessResponse }));
            return device.getState().photoAccess;
        },
        presentSelectionPicker: async () => device.setState({ unselectedAssetIds: [] }),
        subscribe: (onChange) =>
            device.subscribe((state, previous) => {
                const hasChanged =
                    state.assets !== previous.assets ||
                    state.unselectedAssetIds !== previous.unselectedAssetIds;
                if (hasChanged) onChange();
            }),
        async queryAssets({ start, end, limit }) {
            if (device.getState().isLibraryStalled) await new Promise(() => {});
            const getTime = (asset: FakeAsset) => asset.creationTime ?? Number.NaN;
            return getVisibleAssets(device)
                .filter((asset) => getTime(asset) >= start && getTime(asset) < end)
                .sort((first, second) => getTime(first) - getTime(second))
                .slice(0, limit);
        },
        listAssets: async ({ offset, limit }) =>
            getVisibleAssets(device).slice(offset, offset + limit),
        getAsset: async (assetId) =>
            getVisibleAssets(device).find(({ id }) => id === assetId) ?? null,
        async getSubtypes(assetId) {
            const { subtypes } = getFakeAsset(device, assetId);
            return {
                isLivePhoto: subtypes.includes('livePhoto'),
                isScreenshot: subtypes.includes('screenshot'),
            };
        },
        getIsInCloud: async (assetId) => getFakeAsset(device, assetId).isInCloud,
        getExifDateTime: async (assetId) => getFakeAsset(device, assetId).exifDateTimeOriginal,
    };
}
