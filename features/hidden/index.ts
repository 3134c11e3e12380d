import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function HiddenMemoriesScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'HiddenMemoriesScreen' })
    );
}
