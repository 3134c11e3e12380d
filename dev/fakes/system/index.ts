import { v4 as createUuid } from 'uuid';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { SystemServices } from '@/lib/services/system-services';
import { version } from '@/package.json';
import { FakeDateTimePicker } from './fake-date-time-picker';

export function createFakeSystemServices(
    device: FakeDevice,
    openDatabase: SystemServices['openDatabase']
): SystemServices {
    return {
        appVersion: version,
        openDatabase,
        network: {
            getIsOnline: async () => device.getState().isOnline,
            subscribe: (onChange) =>
                device.subscribe(({ isOnline }, previous) => {
                    if (isOnline !== previous.isOnline) onChange(isOnline);
                }),
        },
        deepLinks: {
            getInitialUrl: async () => device.getState().deepLink?.url ?? null,
            subscribe: (onUrl) =>
                device.subscribe(({ deepLink }, previous) => {
                    if (deepLink && deepLink !== previous.deepLink) onUrl(deepLink.url);
                }),
        },
        getRegionCode: () => device.getState().regionCode,
        getDeviceId: async () => device.getState().deviceId,
        // Hermes has no global crypto, so the random bytes are passed in.
        createUuid: () =>
            createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) }),
        playHaptic: (effect) =>
            device.setState(({ playedHaptics }) => ({ playedHaptics: [...playedHaptics, effect] })),
        openSystemSettings: async () =>
            device.setState(({ systemSettingsOpenCount }) => ({
                systemSettingsOpenCount: systemSettingsOpenCount + 1,
            })),
        hideSplashScreen: () => {},
        DateTimePicker: FakeDateTimePicker,
    };
}
