import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` after each change of `value`, but not on mount. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
    const previousValue = useRef(value);
    const handleChange = useEffectEvent(onChange);
    useEffect(() => {
        if (previousValue.current === value) return;
        previousValue.current = value;
        handleChange();
    }, [value]);
}
