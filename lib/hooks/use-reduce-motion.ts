import { queryOptions, useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

export const reduceMotionQuery = queryOptions({
    queryKey: ['system', 'reduce-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    refetchOnMount: false,
});

/** The system setting, read at startup and again on each return to the foreground. */
export function useReduceMotion(): boolean {
    return useQuery(reduceMotionQuery).data ?? false;
}
