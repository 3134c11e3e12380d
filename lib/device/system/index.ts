import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SystemServices } from '@/lib/services/system-services';
import { DateTimePicker } from './date-time-picker';
import { deepLinks } from './deep-links';
import { getDeviceId } from './device-id';
import { playHaptic } from './haptics';
import { network } from './network';
import { openSystemSettings } from './system-settings';

const DATABASE_NAME = 'perennial.db';

export function createSystemServices(): SystemServices {
    return {
        appVersion: Constants.expoConfig?.version ?? '',
        openDatabase: () => openDatabaseAsync(DATABASE_NAME),
        network,
        deepLinks,
        getRegionCode: () => getLocales()[0].regionCode,
        getDeviceId,
        createUuid: randomUUID,
        playHaptic,
        openSystemSettings,
        hideSplashScreen,
        DateTimePicker,
    };
}
