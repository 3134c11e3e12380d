import { subYears } from 'date-fns/subYears';
import type { FakeAsset } from '@/dev/fakes/library/fake-asset';
import {
    createSampleAsset,
    createSampleAssets,
    getSampleName,
} from '@/dev/sample-library/sample-assets';
import { insertHiddenEntry } from '@/features/hidden/hidden-repository';
import { addLocalDays, toLocalDate } from '@/lib/dates/local-date';
import type { Scenario } from './scenario';

const BUSY_DAY_ITEM_COUNT = 2000;
const UNDECODABLE_IMAGE_URI = 'data:image/jpeg;base64,AAAA';

function overrideSampleAssets(fields: Partial<FakeAsset>) {
    return (today: Date) => createSampleAssets(today).map((asset) => ({ ...asset, ...fields }));
}

export const mediaScenarios: Record<string, Scenario> = {
    'busy-day': {
        loadAssets: (today) =>
            Array.from({ length: BUSY_DAY_ITEM_COUNT }, (_, index) => {
                const takenAt = subYears(today, 3);
                takenAt.setHours(6, 0, index * 20);
                return createSampleAsset(getSampleName(index), takenAt, `busy-${index}`);
            }),
    },
    'cloud-only-offline': {
        state: { isOnline: false },
        loadAssets: overrideSampleAssets({ isInCloud: true, uri: UNDECODABLE_IMAGE_URI }),
    },
    'unreadable-media': {
        state: { isShareFailing: true },
        loadAssets: overrideSampleAssets({ uri: UNDECODABLE_IMAGE_URI, videoUri: null }),
    },
    'hidden-memories': {
        async seed({ database, device }) {
            const getPastDate = (yearsAgo: number) => toLocalDate(subYears(new Date(), yearsAgo));
            const hiddenIds = ['deleted-asset', 'dog-clip', 'dandelions'];
            for (const assetId of hiddenIds) {
                const asset = device.getState().assets.find(({ id }) => id === assetId);
                const date = asset?.creationTime ? toLocalDate(asset.creationTime) : getPastDate(9);
                await insertHiddenEntry(database, { assetId, startDate: date, endDate: date });
            }
            const startDate = addLocalDays(getPastDate(6), 20);
            const endDate = addLocalDays(startDate, 13);
            await insertHiddenEntry(database, { assetId: null, startDate, endDate });
        },
    },
};
