import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function StreakScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'StreakScreen' })
    );
}
