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
export { loadHiddenFilter } from './hidden-repository';
export { useHiddenCount, useHiddenRevision } from './hooks/use-hidden-entries';
