import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function PermissionScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'PermissionScreen' })
    );
}
export function LimitedAccessBanner() {
    return null;
}
export { useChangeSelection } from './hooks/use-change-selection';
export { hasLibraryAccess, photoAccessQuery, usePhotoAccess } from './hooks/use-photo-access';
