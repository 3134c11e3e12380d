import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { MonthGrid } from '@/components/month-grid';
import { Text } from '@/components/text';
import type { LocalDate } from '@/lib/dates/local-date';
import {
    addLocalMonths,
    type LocalMonth,
    parseLocalMonth,
    toLocalMonth,
} from '@/lib/dates/local-month';
import type { DayStatus } from '../view-log-repository';
import { CalendarDay, DayMark } from './calendar-day';

const LEGEND_STATUSES: DayStatus[] = ['completed', 'visited'];

function formatMonth(month: LocalMonth): string {
    return format(parseLocalMonth(month), 'MMMM yyyy');
}

interface VisitCalendarProps {
    month: LocalMonth;
    today: LocalDate;
    statuses: Record<LocalDate, DayStatus> | undefined;
    onStepMonth: (monthCount: number) => void;
    onOpenDate: (date: LocalDate) => void;
}

export function VisitCalendar({
    month,
    today,
    statuses,
    onStepMonth,
    onOpenDate,
}: VisitCalendarProps) {
    const { t } = useTranslation();

    function stepMonth(monthCount: number) {
        onStepMonth(monthCount);
        AccessibilityInfo.announceForAccessibility(formatMonth(addLocalMonths(month, monthCount)));
    }

    return (
        <View>
            <View className="rounded-card bg-card pb-3">
                <View className="flex-row items-center py-2 pr-2 pl-4">
                    <Text role="heading" variant="section" className="flex-1">
                        {formatMonth(month)}
                    </Text>
                    <IconButton
                        icon={ChevronLeft}
                        label={t('streak.previousMonth')}
                        onPress={() => stepMonth(-1)}
                        className="bg-card"
                    />
                    <IconButton
                        icon={ChevronRight}
                        label={t('streak.nextMonth')}
                        disabled={month >= toLocalMonth(today)}
                        onPress={() => stepMonth(1)}
                        className="bg-card"
                    />
                </View>
                <MonthGrid
                    month={month}
                    renderDay={(date, dayOfMonth) => (
                        <CalendarDay
                            date={date}
                            dayOfMonth={dayOfMonth}
                            today={today}
                            status={statuses?.[date]}
                            onPress={onOpenDate}
                        />
                    )}
                />
            </View>
            <View aria-hidden className="mt-3 flex-row flex-wrap justify-center gap-x-5 gap-y-1">
                {LEGEND_STATUSES.map((status) => (
                    <View key={status} className="flex-row items-center gap-1.5">
                        <DayMark status={status} size={16} />
                        <Text variant="caption" color="muted">
                            {t(`streak.legend.${status}`)}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
