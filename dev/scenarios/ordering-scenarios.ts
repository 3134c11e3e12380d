import { subYears } from 'date-fns/subYears';
import { createSampleAsset, createSampleAssets } from '@/dev/sample-library/sample-assets';
import { seedSampleOrders } from './sample-orders';
import type { Scenario } from './scenario';

export const orderingScenarios: Record<string, Scenario> = {
    'existing-orders': { seed: seedSampleOrders },
    'high-resolution-photo': {
        loadAssets: (today) => [createSampleAsset('nuthatch', subYears(today, 3), 'nuthatch')],
    },
    'original-download-failure': {
        state: { cloudDownloadResult: 'failure' },
        loadAssets: (today) =>
            createSampleAssets(today).map((asset) => ({ ...asset, isInCloud: true })),
    },
};
