import type { FakeDevice, FakeDeviceState } from '@/dev/fakes/fake-device';

export function waitForState(
    device: FakeDevice,
    predicate: (state: FakeDeviceState) => boolean
): Promise<void> {
    return new Promise((resolve) => {
        if (predicate(device.getState())) return resolve();
        const unsubscribe = device.subscribe((state) => {
            if (!predicate(state)) return;
            unsubscribe();
            resolve();
        });
    });
}
