import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/device/create-device-services';
import { reloadOnTimeZoneChange } from '@/lib/device/time-zone-reload';

preventAutoHideAsync();
reloadOnTimeZoneChange();

// app.config.js validates the URL of a release build.
const services = createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(() => createElement(App, { services }));
