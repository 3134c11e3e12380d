import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function SubscriptionScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'SubscriptionScreen' })
    );
}
export function AdCard() {
    return null;
}
