import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { MonthGrid } from '@/components/month-grid';
import { Text } from '@/components/text';
import { formatFullDate } from '@/lib/dates/format-date';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates/local-date';
import { toLocalMonth } from '@/lib/dates/local-month';
import { useTheme } from '@/theme/theme-scope';
import { Option } from './option';

const STEPPERS = [
    { unit: 'month', pattern: 'MMM', monthCount: 1 },
    { unit: 'year', pattern: 'yyyy', monthCount: 12 },
];

interface DatePanelProps {
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onChange: (value: Date) => void;
}

/** Stepping the month or the year moves the selection too, so that it is always visible. */
export function DatePanel({ value, minimumDate, maximumDate, onChange }: DatePanelProps) {
    const { colors } = useTheme();
    const selectedDate = toLocalDate(value);
    const month = toLocalMonth(selectedDate);

    function clampDate(date: LocalDate): LocalDate {
        if (minimumDate && date < toLocalDate(minimumDate)) return toLocalDate(minimumDate);
        if (maximumDate && date > toLocalDate(maximumDate)) return toLocalDate(maximumDate);
        return date;
    }

    function getStepProps(monthCount: number) {
        const date = clampDate(toLocalDate(addMonths(value, monthCount)));
        return {
            disabled: toLocalMonth(date) === month,
            onPress: () => onChange(parseLocalDate(date)),
        };
    }

    return (
        <>
            <View style={styles.steppers}>
                {STEPPERS.map(({ unit, pattern, monthCount }) => (
                    <View key={unit} style={[styles.stepper, { backgroundColor: colors.control }]}>
                        <IconButton
                            icon={ChevronLeft}
                            label={`Previous ${unit}`}
                            {...getStepProps(-monthCount)}
                        />
                        <Text weight="semibold">{format(value, pattern)}</Text>
                        <IconButton
                            icon={ChevronRight}
                            label={`Next ${unit}`}
                            {...getStepProps(monthCount)}
                        />
                    </View>
                ))}
            </View>
            <View style={styles.days}>
                <MonthGrid
                    month={month}
                    renderDay={(date, dayOfMonth) => (
                        <Option
                            text={dayOfMonth}
                            label={formatFullDate(date)}
                            isSelected={date === selectedDate}
                            isDisabled={clampDate(date) !== date}
                            onPress={() => onChange(parseLocalDate(date))}
                        />
                    )}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    stepper: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: 22,
    },
    // The height of six weeks, so that the steppers stay in position from month to month.
    days: { minHeight: 286 },
});
