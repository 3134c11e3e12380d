import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function GardenScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'GardenScreen' })
    );
}
export function usePetalSync(): void {}
