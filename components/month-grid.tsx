import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '@/lib/dates/local-date';
import { getMonthWeeks, type LocalMonth } from '@/lib/dates/local-month';
import { Text } from './text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_DAY_WIDTH = 44;

export const MIN_MONTH_GRID_WIDTH = WEEKDAYS.length * MIN_DAY_WIDTH;

interface MonthGridProps {
    month: LocalMonth;
    renderDay: (date: LocalDate, dayOfMonth: number) => ReactNode;
}

/** The days of a month in seven columns. Each day carries its own label for screen readers. */
export function MonthGrid({ month, renderDay }: MonthGridProps) {
    return (
        <View className="w-full self-center" style={{ minWidth: MIN_MONTH_GRID_WIDTH }}>
            <View aria-hidden className="flex-row pb-1">
                {WEEKDAYS.map((weekday) => (
                    <Text
                        key={weekday}
                        variant="caption"
                        weight="semibold"
                        color="muted"
                        className="flex-1 text-center"
                    >
                        {format(setDay(0, weekday), 'EEEEE')}
                    </Text>
                ))}
            </View>
            {getMonthWeeks(month).map((week) => (
                <View key={week.join()} className="flex-row">
                    {WEEKDAYS.map((weekday) => {
                        const date = week[weekday];
                        return (
                            <View key={weekday} className="flex-1">
                                {date && renderDay(date, Number(date.slice(-2)))}
                            </View>
                        );
                    })}
                </View>
            ))}
        </View>
    );
}
