import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function SettingsScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'SettingsScreen' })
    );
}
export function PrivacyScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'PrivacyScreen' })
    );
}
