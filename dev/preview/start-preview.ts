import type { AxiosInstance } from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { canReachServer, createFakeDevice, type FakeDevice } from '@/dev/fakes/fake-device';
import { createSampleAssets } from '@/dev/sample-library/sample-assets';
import { scenarios } from '@/dev/scenarios';
import { createRemoteLibraryScenario } from '@/dev/scenarios/remote-library-scenario';
import type { Scenario } from '@/dev/scenarios/scenario';
import { getDevServerUrl } from '@/dev/server-url';
import { createHttpClient } from '@/lib/api/http-client';
import { migrateDatabase } from '@/lib/database/migrate-database';
import type { Services } from '@/lib/services/services';
import { createPreviewMediaServices } from './media-services';
import { createPreviewMembershipServices } from './membership-services';
import { createPreviewOrderingServices } from './ordering-services';
import { createSession, loadSession, persistSession } from './preview-session';
import { getRequestedScenario } from './scenario-selection';

const DATABASE_NAME = 'perennial-preview.db';

function getScenario(name: string, libraryUrl: string | null): Scenario {
    const scenario = libraryUrl ? createRemoteLibraryScenario(libraryUrl) : scenarios[name];
    if (!scenario) {
        throw new Error(
            `Unknown scenario "${name}". Expected: ${Object.keys(scenarios).join(', ')}`
        );
    }
    return scenario;
}

/** A client for the real dev server that fails while the fake device cannot reach it. */
function createPreviewHttpClient(device: FakeDevice): AxiosInstance {
    const httpClient = createHttpClient({
        serverUrl: getDevServerUrl(),
        getDeviceId: async () => device.getState().deviceId,
    });
    httpClient.interceptors.request.use((request) => {
        if (!canReachServer(device)) throw new Error(`Server unreachable: ${request.url}`);
        return request;
    });
    return httpClient;
}

async function openEmptyDatabase() {
    // Deleting a database that does not exist fails, so it is created first.
    await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    return openDatabaseAsync(DATABASE_NAME);
}

/** A reload continues the stored session; selecting another scenario starts with empty app data. */
export async function startPreview(): Promise<{ device: FakeDevice; services: Services }> {
    const { name, libraryUrl } = await getRequestedScenario();
    const scenario = getScenario(name, libraryUrl);
    const assets = await (scenario.loadAssets ?? createSampleAssets)(new Date());
    const scenarioKey = libraryUrl ?? name;
    const storedSession = await loadSession();
    const isResumed = storedSession?.scenarioKey === scenarioKey;
    const session = isResumed ? storedSession : createSession(scenarioKey);

    const device = createFakeDevice({ assets, ...scenario.state, ...session.state });
    const database = await (isResumed ? openDatabaseAsync(DATABASE_NAME) : openEmptyDatabase());
    const httpClient = createPreviewHttpClient(device);
    const services: Services = {
        ...createFakeServices(device, async () => database),
        ...createPreviewMediaServices(device),
        ...createPreviewOrderingServices(device, httpClient),
        ...createPreviewMembershipServices(device, httpClient),
    };

    if (!isResumed) {
        await migrateDatabase(database);
        await scenario.seed?.({ database, device, services, httpClient });
    }
    await persistSession(scenarioKey, device);
    if (device.getState().isOnline) {
        addNetworkStateListener(({ isConnected }) => device.setState({ isOnline: !!isConnected }));
    }
    return { device, services };
}
