import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Most queries read the device, so by default none waits for a connection or retries. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}

/** Makes react-query treat a return to the foreground as window focus. */
export function subscribeToAppState(): () => void {
    const subscription = AppState.addEventListener('change', (state) =>
        focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
}
