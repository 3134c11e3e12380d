import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ErrorState } from '@/components/empty-state';
import { DrawerHeader } from '@/components/header';
import { MIN_MONTH_GRID_WIDTH } from '@/components/month-grid';
import { Notice } from '@/components/notice';
import { Screen, ScreenBody } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import type { LocalDate } from '@/lib/dates/local-date';
import { addLocalMonths, toLocalMonth } from '@/lib/dates/local-month';
import { useToday } from '@/lib/hooks/use-today';
import { StreakSummary } from '../components/streak-summary';
import { TodayProgress } from '../components/today-progress';
import { VisitCalendar } from '../components/visit-calendar';
import { useMonthStatuses, useStreak, useViewLog } from '../hooks/use-view-log';
import { useViewLogFailure } from '../hooks/use-view-log-failure';

const GUTTER = 16;

function StreakContent() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [monthOffset, setMonthOffset] = useState(0);
    const month = addLocalMonths(toLocalMonth(today), monthOffset);
    const streak = useStreak();
    const viewLog = useViewLog(today);
    const statuses = useMonthStatuses(month);
    const failure = useViewLogFailure();

    function openDate(date: LocalDate) {
        // Without a date, Today keeps following the clock past midnight.
        const params = { date: date === today ? undefined : date };
        navigation.navigate('Main', { screen: 'Today', params });
    }

    if (!streak || !viewLog) {
        return failure ? (
            <ErrorState
                title={t('streak.loadError.title')}
                message={t('streak.loadError.message')}
                onRetry={failure.retry}
            />
        ) : (
            <>
                <Skeleton className="h-[121px]" />
                <Skeleton className="h-16" />
                <Skeleton className="h-[404px]" />
            </>
        );
    }

    return (
        <>
            <StreakSummary {...streak} />
            {failure ? (
                <Notice
                    icon={CircleAlert}
                    isError
                    message={t('streak.updateError')}
                    action={{ label: t('common.retry'), onPress: failure.retry }}
                />
            ) : (
                <TodayProgress
                    viewLog={viewLog}
                    currentStreak={streak.current}
                    onOpenToday={() => openDate(today)}
                />
            )}
            <VisitCalendar
                month={month}
                today={today}
                statuses={statuses}
                onStepMonth={(monthCount) => setMonthOffset((offset) => offset + monthCount)}
                onOpenDate={openDate}
            />
        </>
    );
}

export function StreakScreen() {
    const { t } = useTranslation();
    const fitsGutters = useWindowDimensions().width >= MIN_MONTH_GRID_WIDTH + 2 * GUTTER;
    return (
        <Screen surface="grouped">
            <DrawerHeader title={t('streak.title')} />
            <ScreenBody className={fitsGutters ? 'gap-3' : 'gap-3 px-1.5'}>
                <StreakContent />
            </ScreenBody>
        </Screen>
    );
}
