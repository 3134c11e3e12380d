import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { type LocalDate, toLocalDate } from '@/lib/dates/local-date';

const MINUTE_MS = 60_000;

// Checking at each full minute catches midnight as well as clock and time zone changes.
function subscribeToClock(onChange: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function checkClock() {
        onChange();
        timer = setTimeout(checkClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    checkClock();
    const unsubscribeFromFocus = focusManager.subscribe(onChange);
    return () => {
        clearTimeout(timer);
        unsubscribeFromFocus();
    };
}

export function useToday(): LocalDate {
    return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now()));
}
