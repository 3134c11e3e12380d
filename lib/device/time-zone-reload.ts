import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function getTimeZone(): string | null {
    return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the UTC offset for the lifetime of a runtime, and React Native never resets it.
 * Only a new runtime makes `Date`, and with it every local date, follow a time zone change.
 */
export function reloadOnTimeZoneChange(): void {
    const launchTimeZone = getTimeZone();
    AppState.addEventListener('change', (state) => {
        if (state === 'active' && getTimeZone() !== launchTimeZone) {
            reloadAppAsync('The time zone changed');
        }
    });
}
