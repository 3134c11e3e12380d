import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/app/app';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeMembershipServices } from '@/dev/fakes/membership';
import { getDevServerUrl } from '@/dev/server-url';
import { createDeviceServices } from '@/lib/device/create-device-services';
import { reloadOnTimeZoneChange } from '@/lib/device/time-zone-reload';

preventAutoHideAsync();
reloadOnTimeZoneChange();

const { billing, AdSlot } = createFakeMembershipServices(createFakeDevice());
const services = { ...createDeviceServices(getDevServerUrl()), billing, AdSlot };

registerRootComponent(() => <App services={services} />);
