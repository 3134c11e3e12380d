import { createElement } from 'react';
import { DrawerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
export function StreakScreen() {
    return createElement(
        Screen,
        {} as never,
        createElement(DrawerHeader, { title: 'StreakScreen' })
    );
}
export { useStreak, useViewLog } from './hooks/use-view-log';
export { useViewLogFailure } from './hooks/use-view-log-failure';
export { useCompleteDay, useMarkViewed, useRecordVisit } from './hooks/use-view-log-writes';
