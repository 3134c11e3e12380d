import { useEffect } from 'react';
import { useMarkViewed } from '@/features/streak';
import { type LocalDate, toLocalDate } from '@/lib/dates/local-date';

/** Marks each opened item as viewed. An item of any date but the current one earns no visit. */
export function useViewedMark(date: LocalDate, assetId: string): void {
    const markViewed = useMarkViewed();
    useEffect(() => {
        if (date === toLocalDate(Date.now())) markViewed(assetId);
    }, [date, assetId, markViewed]);
}
