import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function ViewerScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'ViewerScreen' })
    );
}
export function useShareCleanup(): void {}
