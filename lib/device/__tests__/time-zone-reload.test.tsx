import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { reloadOnTimeZoneChange } from '../time-zone-reload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
    { appState: 'active', timeZone: 'Asia/Tokyo', reloadCount: 1 },
    { appState: 'active', timeZone: 'America/New_York', reloadCount: 0 },
    { appState: 'background', timeZone: 'Asia/Tokyo', reloadCount: 0 },
])(
    'after a launch in New York, the state $appState in $timeZone causes $reloadCount reloads',
    ({ appState, timeZone, reloadCount }) => {
        jest.clearAllMocks();
        getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
        reloadOnTimeZoneChange();
        const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

        getCalendars.mockReturnValue([{ timeZone }]);
        onAppStateChange(appState);

        expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
    }
);
