import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Flower } from '@/components/flower/flower';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatFullDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { mergeClasses } from '@/lib/merge-classes';
import type { FlowerColor } from '@/theme/colors';
import type { DayStatus } from '../view-log-repository';

// No color repeats after one or seven steps, so adjacent days in the grid always differ.
const FLOWER_COLORS: FlowerColor[] = ['coral', 'violet', 'blue', 'gold', 'pink'];

interface DayMarkProps {
    status: DayStatus;
    size: number;
    color?: FlowerColor;
}

export function DayMark({ status, size, color }: DayMarkProps) {
    if (status === 'completed') return <Flower size={size} color={color} />;
    return <Icon icon={Sprout} size={Math.min(size, 20)} color="success" />;
}

interface CalendarDayProps {
    date: LocalDate;
    dayOfMonth: number;
    today: LocalDate;
    status: DayStatus | undefined;
    onPress: (date: LocalDate) => void;
}

export function CalendarDay({ date, dayOfMonth, today, status, onPress }: CalendarDayProps) {
    const { t } = useTranslation();
    const fullDate = formatFullDate(date);
    const isToday = date === today;
    // After a flight to the west, a visit can be on a later date than today.
    const isDisabled = date > today && !status;

    return (
        <Pressable
            role="button"
            aria-label={status ? t(`streak.dayLabel.${status}`, { date: fullDate }) : fullDate}
            accessibilityHint={isDisabled ? undefined : t('streak.dayHint')}
            disabled={isDisabled}
            onPress={() => onPress(date)}
            className={mergeClasses(
                'items-center py-1 active:opacity-50',
                isDisabled && 'opacity-50'
            )}
        >
            <View className="h-9 items-center justify-center">
                {status ? (
                    <DayMark
                        status={status}
                        size={32}
                        color={FLOWER_COLORS[dayOfMonth % FLOWER_COLORS.length]}
                    />
                ) : (
                    <View
                        className={mergeClasses(
                            'h-7 w-7 rounded-full',
                            date < today ? 'bg-control' : 'border border-border',
                            isToday && 'border-[1.5px] border-accent border-dashed'
                        )}
                    />
                )}
            </View>
            <View className={mergeClasses('rounded-full px-1.5', isToday && 'bg-foreground')}>
                <Text
                    variant="caption"
                    weight={isToday ? 'bold' : undefined}
                    color={isToday ? 'background' : 'muted'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.6}
                >
                    {dayOfMonth}
                </Text>
            </View>
        </Pressable>
    );
}
