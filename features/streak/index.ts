export { useStreak, useViewLog } from './hooks/use-view-log';
export { useViewLogFailure } from './hooks/use-view-log-failure';
export { useCompleteDay, useMarkViewed, useRecordVisit } from './hooks/use-view-log-writes';
export { StreakScreen } from './screens/streak-screen';
