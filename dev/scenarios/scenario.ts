import type { AxiosInstance } from 'axios';
import type { FakeDevice, FakeDeviceState } from '@/dev/fakes/fake-device';
import type { FakeAsset } from '@/dev/fakes/library/fake-asset';
import type { Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';

export interface SeedContext {
    database: Database;
    device: FakeDevice;
    services: Services;
    httpClient: AxiosInstance;
}

export interface Scenario {
    state?: Partial<FakeDeviceState>;
    /** Defaults to the sample library. */
    loadAssets?(today: Date): FakeAsset[] | Promise<FakeAsset[]>;
    /** Runs once on the empty, migrated database when the scenario is selected. */
    seed?(context: SeedContext): Promise<void>;
}
