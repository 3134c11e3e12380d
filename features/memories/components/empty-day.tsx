import { useQuery } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState, EmptyStateIcon } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Photo } from '@/components/photo';
import { ScreenBody } from '@/components/screen';
import { Text } from '@/components/text';
import { formatMonthDay } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { nearestDaysQuery } from '../hooks/memory-queries';
import { useMemorySource } from '../hooks/memory-source-context';
import type { NearestDay } from '../library/find-nearest-days';
import type { DaySelection } from '../rules/day-matching';
import { countItems } from '../rules/year-sections';
import { DaySkeleton } from './day-skeleton';

function NearestDayCard({ day, onPress }: { day: NearestDay; onPress: () => void }) {
    const { t } = useTranslation();
    const direction = t(`memories.empty.${day.direction}`);
    const date = formatMonthDay(day.date);
    const memories = t('common.memoryCount', { count: countItems(day.sections) });
    const coverItem = day.sections[0]?.items[0];
    return (
        <Pressable
            role="button"
            aria-label={t('memories.empty.nearestDayLabel', { direction, date, memories })}
            onPress={onPress}
            className="flex-row items-center gap-3 rounded-card bg-control p-2.5 pr-3 active:opacity-70"
        >
            {coverItem && <Photo uri={coverItem.uri} className="h-14 w-14 rounded-thumbnail" />}
            <View className="flex-1">
                <Text weight="semibold">{date}</Text>
                <Text variant="caption" color="muted">{`${direction} · ${memories}`}</Text>
            </View>
            <Icon icon={ChevronRight} color="muted" />
        </Pressable>
    );
}

interface EmptyDayProps {
    selection: DaySelection;
    onSelectDate: (date: LocalDate) => void;
    onChooseDate: () => void;
}

export function EmptyDay({ selection, onSelectDate, onChooseDate }: EmptyDayProps) {
    const { t } = useTranslation();
    const nearestDays = useQuery(nearestDaysQuery(useMemorySource(), selection));
    const isToday = selection.date === selection.today;
    if (nearestDays.isPending) return <DaySkeleton />;
    return (
        <ScreenBody className="px-0">
            <EmptyState
                illustration={<EmptyStateIcon icon={Images} />}
                title={t('memories.empty.title')}
                message={t(
                    isToday ? 'memories.empty.messageToday' : 'memories.empty.messageOtherDay'
                )}
            >
                {nearestDays.data?.map((day) => (
                    <NearestDayCard
                        key={day.date}
                        day={day}
                        onPress={() => onSelectDate(day.date)}
                    />
                ))}
                <Button
                    label={t('memories.chooseDate')}
                    icon={CalendarDays}
                    variant={isToday ? 'primary' : 'secondary'}
                    onPress={onChooseDate}
                />
            </EmptyState>
        </ScreenBody>
    );
}
