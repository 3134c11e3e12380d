import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import { expo as appConfig } from '@/app.json';
import { createSystemServices } from '..';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: require('@/app.json').expo }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-intent-launcher', () => ({
    ActivityAction: {
        APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS',
    },
    startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const services = createSystemServices();

beforeEach(() => jest.clearAllMocks());

test('appVersion is the version of the app config', () => {
    expect(services.appVersion).toBe(appConfig.version);
});

test('openDatabase opens the database file of the app', async () => {
    SQLite.openDatabaseAsync.mockImplementation(async (name) => ({ name }));

    expect(await services.openDatabase()).toEqual({ name: 'perennial.db' });
});

test.each(['DE', null])('getRegionCode returns region %s of the first locale', (regionCode) => {
    Localization.getLocales.mockReturnValue([{ regionCode }, { regionCode: 'US' }]);

    expect(services.getRegionCode()).toBe(regionCode);
});

test('createUuid returns a random UUID', () => {
    Crypto.randomUUID.mockReturnValue('random-id');

    expect(services.createUuid()).toBe('random-id');
});

test('hideSplashScreen hides the splash screen', () => {
    services.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
    ['success', 'notificationAsync', ['success']],
    ['selection', 'selectionAsync', []],
    ['impact', 'impactAsync', ['light']],
])('the %s haptic calls %s', (effect, functionName, parameters) => {
    services.playHaptic(effect);

    expect({ ...Haptics }[functionName].mock.calls).toEqual([parameters]);
});

test("openSystemSettings opens the app's page of the platform", async () => {
    await services.openSystemSettings();

    const androidCall = [
        'android.settings.APPLICATION_DETAILS_SETTINGS',
        { data: `package:${appConfig.android.package}` },
    ];
    expect([Linking.openSettings.mock.calls, IntentLauncher.startActivityAsync.mock.calls]).toEqual(
        Platform.select({ ios: [[[]], []], android: [[], [androidCall]] })
    );
});

/** Mocks `addListener`, and returns a function that emits an event to its listeners. */
function trackListeners(addListener) {
    const listeners = new Set();
    addListener.mockImplementation((...parameters) => {
        listeners.add(parameters.at(-1));
        return { remove: () => listeners.delete(parameters.at(-1)) };
    });
    return (event) => {
        for (const listener of listeners) listener(event);
    };
}

describe('network', () => {
    test.each([
        [{ isConnected: true, isInternetReachable: true }, true],
        [{ isConnected: true, isInternetReachable: false }, false],
        [{}, false],
    ])('the state %j gives online %s', async (state, expected) => {
        Network.getNetworkStateAsync.mockResolvedValue(state);

        expect(await services.network.getIsOnline()).toBe(expected);
    });

    test('a subscriber receives changes until it unsubscribes', () => {
        const emitState = trackListeners(Network.addNetworkStateListener);
        const onChange = jest.fn();

        const unsubscribe = services.network.subscribe(onChange);
        emitState({ isInternetReachable: false });
        unsubscribe();
        emitState({ isInternetReachable: true });

        expect(onChange.mock.calls).toEqual([[false]]);
    });
});

describe('deepLinks', () => {
    test('getInitialUrl returns the launch URL', async () => {
        Linking.getInitialURL.mockResolvedValue('perennial://orders');

        expect(await services.deepLinks.getInitialUrl()).toBe('perennial://orders');
    });

    test('a subscriber receives URLs until it unsubscribes', () => {
        const emitUrl = trackListeners(Linking.addEventListener);
        const onUrl = jest.fn();

        const unsubscribe = services.deepLinks.subscribe(onUrl);
        emitUrl({ url: 'perennial://orders' });
        unsubscribe();
        emitUrl({ url: 'perennial://today' });

        expect(onUrl.mock.calls).toEqual([['perennial://orders']]);
    });
});

describe('getDeviceId', () => {
    const keychain = new Map();

    beforeEach(() => {
        keychain.clear();
        const getPath = (key, options) => `${options.keychainService}/${key}`;
        SecureStore.getItem.mockImplementation(
            (key, options) => keychain.get(getPath(key, options)) ?? null
        );
        SecureStore.setItem.mockImplementation((key, value, options) =>
            keychain.set(getPath(key, options), value)
        );
        Crypto.randomUUID.mockImplementation(() => `id-${Crypto.randomUUID.mock.calls.length}`);
    });

    test('concurrent first calls create and store one id', async () => {
        const ids = await Promise.all([services.getDeviceId(), services.getDeviceId()]);

        expect(ids).toEqual(['id-1', 'id-1']);
        expect([...keychain.values()]).toEqual(['id-1']);
    });

    test('returns the id that a sibling app stored', async () => {
        keychain.set('app-family/device-id', 'sibling-id');

        expect(await services.getDeviceId()).toBe('sibling-id');
    });

    test('a read error rejects and keeps the stored id', async () => {
        keychain.set('app-family/device-id', 'stored-id');
        SecureStore.getItem.mockImplementationOnce(() => {
            throw new Error('User interaction is not allowed');
        });

        await expect(services.getDeviceId()).rejects.toThrow('User interaction is not allowed');
        expect(await services.getDeviceId()).toBe('stored-id');
    });

    test('a write error rejects, so that no unsaved id is used', async () => {
        SecureStore.setItem.mockImplementationOnce(() => {
            throw new Error('Could not encrypt the value');
        });

        await expect(services.getDeviceId()).rejects.toThrow('Could not encrypt the value');
    });
});
