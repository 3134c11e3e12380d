import { randomUUID } from 'expo-crypto';
import Storage from 'expo-sqlite/kv-store';
import type { FakeDevice, FakeDeviceState } from '@/dev/fakes/fake-device';
import { persistedMembershipKeys } from '@/dev/fakes/membership/state';
import { persistedReminderKeys } from '@/dev/fakes/reminder/state';

const STORAGE_KEY = 'preview-session';
const PERSISTED_KEYS: (keyof FakeDeviceState)[] = [
    'deviceId',
    'photoAccess',
    ...persistedMembershipKeys,
    ...persistedReminderKeys,
];

/** The part of the fake device that survives a reload, as it survives a restart on a phone. */
interface PreviewSession {
    scenarioKey: string;
    state: Partial<FakeDeviceState>;
}

export function createSession(scenarioKey: string): PreviewSession {
    return { scenarioKey, state: { deviceId: randomUUID() } };
}

export async function loadSession(): Promise<PreviewSession | null> {
    return JSON.parse((await Storage.getItemAsync(STORAGE_KEY)) ?? 'null');
}

/** Stores the session now and after each change of the device. */
export async function persistSession(scenarioKey: string, device: FakeDevice): Promise<void> {
    function saveSession(deviceState: FakeDeviceState) {
        const state = Object.fromEntries(PERSISTED_KEYS.map((key) => [key, deviceState[key]]));
        return Storage.setItemAsync(STORAGE_KEY, JSON.stringify({ scenarioKey, state }));
    }
    await saveSession(device.getState());
    device.subscribe(saveSession);
}
