import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ErrorState } from '@/components/empty-state';
import { ScreenBody } from '@/components/screen';
import { useRecordVisit } from '@/features/streak';
import type { LocalDate } from '@/lib/dates/local-date';
import { dayQuery } from '../hooks/memory-queries';
import { useMemorySource } from '../hooks/memory-source-context';
import type { DaySelection } from '../rules/day-matching';
import { DayList } from './day-list';
import { DaySkeleton } from './day-skeleton';
import { EmptyDay } from './empty-day';

interface DayContentProps {
    selection: DaySelection;
    onSelectDate: (date: LocalDate) => void;
    onChooseDate: () => void;
}

/** The loading, error, empty or loaded state of one day. */
export function DayContent({ selection, onSelectDate, onChooseDate }: DayContentProps) {
    const { t } = useTranslation();
    const day = useQuery(dayQuery(useMemorySource(), selection));
    const recordVisit = useRecordVisit();
    const isFocused = useIsFocused();
    const windowWidth = useWindowDimensions().width;
    const [width, setWidth] = useState(windowWidth);

    const isEmptyVisit =
        isFocused && selection.date === selection.today && day.isSuccess && day.data.length === 0;
    useEffect(() => {
        if (isEmptyVisit) recordVisit();
    }, [isEmptyVisit, recordVisit]);

    function renderState() {
        if (day.isSuccess && day.data.length > 0) {
            return <DayList selection={selection} sections={day.data} width={width} />;
        }
        if (day.isSuccess) {
            return (
                <EmptyDay
                    selection={selection}
                    onSelectDate={onSelectDate}
                    onChooseDate={onChooseDate}
                />
            );
        }
        if (day.isPending || day.isFetching) return <DaySkeleton />;
        return (
            <ScreenBody>
                <ErrorState
                    title={t('memories.error.title')}
                    message={t('memories.error.message')}
                    onRetry={day.refetch}
                />
            </ScreenBody>
        );
    }

    return (
        <View
            className="flex-1"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
            {renderState()}
        </View>
    );
}
