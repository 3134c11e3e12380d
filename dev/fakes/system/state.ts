import type { HapticEffect } from '@/lib/services/system-services';

export interface FakeSystemState {
    deviceId: string;
    isOnline: boolean;
    isServerReachable: boolean;
    regionCode: string | null;
    /** The URL that launched the app. Assigning a new object delivers a deep link. */
    deepLink: { url: string } | null;
    playedHaptics: HapticEffect[];
    systemSettingsOpenCount: number;
}

export const initialSystemState: FakeSystemState = {
    deviceId: '00000000-0000-4000-8000-000000000001',
    isOnline: true,
    isServerReachable: true,
    regionCode: 'US',
    deepLink: null,
    playedHaptics: [],
    systemSettingsOpenCount: 0,
};
