import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { Sharing } from '@/lib/services/media-services';
import { getReadableAsset } from './fake-files';

export function createFakeSharing(device: FakeDevice): Sharing {
    return {
        async createCopy(assetId) {
            const { isShareFailing, shareCopyCount } = device.getState();
            if (isShareFailing) throw new Error('Share copy failed: isShareFailing is true');
            const { uri } = getReadableAsset(device, assetId);
            device.setState({ shareCopyCount: shareCopyCount + 1 });
            return { assetId, uri };
        },
        presentSheet: async ({ assetId }) =>
            device.setState(({ sharedAssetIds }) => ({
                sharedAssetIds: [...sharedAssetIds, assetId],
            })),
        deleteCopies: async () => device.setState({ shareCopyCount: 0 }),
    };
}
