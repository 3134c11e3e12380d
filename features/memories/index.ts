import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function TodayScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'TodayScreen' })
    );
}
export function useLibrarySync(): void {}
