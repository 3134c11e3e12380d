import { focusManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { App } from '@/app/app';
import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { openTestDatabase } from './test-database';

const appStateListeners = new Set();

afterEach(() => {
    // Unmounting starts react-query's cache timers, which must be fake ones.
    cleanup();
    jest.clearAllTimers();
    jest.useRealTimers();
});

/** Runs timers and promises for `durationMs` of fake time, in steps that let effects chain. */
export async function advanceTime(durationMs = 500) {
    const stepCount = 10;
    for (let step = 0; step < stepCount; step++) {
        await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
    }
}

/**
 * Renders the whole app on fakes, real SQL and fake timers, at `now` (local time).
 * To simulate a restart, unmount and pass the returned `device` and `database` back in.
 */
export async function renderApp({
    now = '2027-01-10T09:00',
    state = {},
    device = createFakeDevice(state),
    database = undefined,
    services: serviceOverrides = {},
    isMotionReduced = false,
    wrapper = undefined,
} = {}) {
    const appDatabase = database ?? (await openTestDatabase());
    jest.useFakeTimers({ now: new Date(now) });
    jest.clearAllMocks();
    focusManager.setFocused(true);
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });

    const services = {
        ...createFakeServices(device, async () => appDatabase),
        ...serviceOverrides,
    };
    const { unmount } = render(<App services={services} />, { wrapper });
    await advanceTime();
    return { device, database: appDatabase, services, unmount };
}

export async function pressElement(element) {
    fireEvent.press(element);
    await advanceTime();
}

export function pressButton(name) {
    return pressElement(screen.getByRole('button', { name }));
}

export async function openDrawerScreen(name) {
    await pressButton('Open menu');
    // The drawer reveals itself through animated props, which never reach the test renderer.
    const options = { includeHiddenElements: true };
    const links = screen.getAllByRole('link', options);
    await pressElement(links.find((link) => within(link).queryByText(name, options)));
}

export async function updateDevice(device, state) {
    act(() => device.setState(state));
    await advanceTime(1000);
}

/** Moves the app to the background and back. */
export async function returnToForeground() {
    for (const state of ['background', 'active']) {
        act(() => {
            for (const listener of appStateListeners) listener(state);
        });
    }
    await advanceTime();
}
