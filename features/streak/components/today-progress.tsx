import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { ViewLog } from '../view-log-repository';

function getProgress({ isVisited, hasViewedItem, isCompleted }: ViewLog, currentStreak: number) {
    if (!isVisited) return currentStreak > 0 ? 'notVisited' : 'noStreak';
    // A visit without a viewed item is an empty day, which has no flower.
    return hasViewedItem && !isCompleted ? 'notCompleted' : 'done';
}

interface TodayProgressProps {
    viewLog: ViewLog;
    currentStreak: number;
    onOpenToday: () => void;
}

/** Says whether today counts, and offers the remaining step. */
export function TodayProgress({ viewLog, currentStreak, onOpenToday }: TodayProgressProps) {
    const { t } = useTranslation();
    const progress = getProgress(viewLog, currentStreak);
    const isDone = progress === 'done';
    return (
        <Notice
            icon={isDone ? CircleCheck : Sprout}
            message={t(`streak.progress.${progress}`)}
            action={isDone ? undefined : { label: t('streak.openToday'), onPress: onOpenToday }}
        />
    );
}
