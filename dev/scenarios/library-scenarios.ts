import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';
import { createSampleAsset, getSampleName } from '@/dev/sample-library/sample-assets';
import type { Scenario } from './scenario';

const LARGE_LIBRARY_ASSET_COUNT = 100_000;
const LARGE_LIBRARY_SPAN_MS = 20 * 365 * 24 * 60 * 60 * 1000;

export const libraryScenarios: Record<string, Scenario> = {
    'empty-library': { loadAssets: () => [] },
    'empty-day': {
        loadAssets: (today) => [
            createSampleAsset('dogs-in-park', subYears(addDays(today, -4), 3), 'earlier'),
            createSampleAsset('honey-bee', subYears(addDays(today, 9), 6), 'later'),
        ],
    },
    'library-loading': { state: { isLibraryStalled: true } },
    'library-error': { state: { isLibraryFailing: true } },
    'large-library': {
        loadAssets: (today) =>
            Array.from({ length: LARGE_LIBRARY_ASSET_COUNT }, (_, index) => {
                const age = Math.round((index * LARGE_LIBRARY_SPAN_MS) / LARGE_LIBRARY_ASSET_COUNT);
                const takenAt = new Date(today.getTime() - age);
                return createSampleAsset(getSampleName(index), takenAt, `large-${index}`);
            }),
    },
};
