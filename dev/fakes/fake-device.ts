import { createStore, type StoreApi } from 'zustand/vanilla';
import { initialLibraryState } from './library/state';
import { initialMediaState } from './media/state';
import { initialMembershipState } from './membership/state';
import { initialOrderingState } from './ordering/state';
import { initialReminderState } from './reminder/state';
import { initialSystemState } from './system/state';

const initialState = {
    ...initialSystemState,
    ...initialLibraryState,
    ...initialMediaState,
    ...initialOrderingState,
    ...initialMembershipState,
    ...initialReminderState,
};

export type FakeDeviceState = typeof initialState;

/** Everything outside the app, as one store. The fakes read and write it; so do tests. */
export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(state: Partial<FakeDeviceState> = {}): FakeDevice {
    return createStore(() => ({ ...initialState, ...state }));
}

export function canReachServer(device: FakeDevice): boolean {
    const { isOnline, isServerReachable } = device.getState();
    return isOnline && isServerReachable;
}
