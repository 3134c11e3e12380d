import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useServices } from '@/lib/services/services-context';

const SUPPORTED_REGION_CODE = 'US';

/** Reads only the device, again on each return to the foreground. Sends no request. */
export function useOrderingAvailability() {
    const { getRegionCode } = useServices();
    const regionCode = useSyncExternalStore(focusManager.subscribe, getRegionCode);
    const isOnline = useIsOnline();
    return { regionCode, isRegionSupported: regionCode === SUPPORTED_REGION_CODE, isOnline };
}
