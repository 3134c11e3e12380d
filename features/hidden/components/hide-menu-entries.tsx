import CalendarOff from 'lucide-react-native/icons/calendar-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { SheetAction } from '@/components/sheet-action';
import { formatEntryDates } from '../format-entry-dates';
import {
    createDayEntry,
    createItemEntry,
    type HiddenEntry,
    type HideableItem,
} from '../hidden-entry';

interface HideMenuEntriesProps {
    item: HideableItem;
    /** Every item of the day in the year of `item`. */
    dayItems: HideableItem[];
    onHide(entry: HiddenEntry): void;
}

export function HideMenuEntries({ item, dayItems, onHide }: HideMenuEntriesProps) {
    const { t } = useTranslation();
    const dayEntry = createDayEntry(item, dayItems);
    return (
        <>
            <SheetAction
                icon={EyeOff}
                label={t('hidden.menu.item')}
                description={t('hidden.menu.itemDescription')}
                onPress={() => onHide(createItemEntry(item))}
            />
            <SheetAction
                icon={CalendarOff}
                label={t('hidden.menu.day')}
                description={t('hidden.menu.dayDescription', {
                    memories: t('common.memoryCount', { count: dayItems.length }),
                    dates: formatEntryDates(t, dayEntry),
                })}
                onPress={() => onHide(dayEntry)}
            />
        </>
    );
}
