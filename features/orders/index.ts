import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function OrdersScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'OrdersScreen' })
    );
}
export function useOrderRecovery(): void {}
